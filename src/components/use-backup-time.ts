import { formatBackupTime } from '@/domain/backup-text';
import { useDateFormatter, useToday } from '@/store/hooks';

/** Returns `formatBackupTime` bound to the brewer's locale and the current day. */
export function useBackupTime(): (timestamp: string) => string {
  const formatter = useDateFormatter();
  const today = useToday();
  return (timestamp) => formatBackupTime(timestamp, today, formatter);
}
