import type { CompletedBackup } from './backup-status';
import { type CalendarDate, countDaysBetween, toCalendarDate } from './calendar-date';
import type { DateFormatter } from './format-dates';
import { formatBatchCount, formatCount } from './format-figures';

const RECENT_DAY_NAMES = ['Today', 'Yesterday'];

/** 'Today, 8:12', 'Yesterday, 21:40', 'Sat 2 Jan, 9:00'. */
export function formatBackupTime(
  timestamp: string,
  today: CalendarDate,
  { formatDay, formatTime }: DateFormatter,
): string {
  const instant = new Date(timestamp);
  const date = toCalendarDate(instant);
  const day = RECENT_DAY_NAMES[countDaysBetween(date, today)] ?? formatDay(date);
  return `${day}, ${formatTime(instant)}`;
}

/** '24 batches, 61 photos'. */
export function describeContents({ batchCount, photoCount }: CompletedBackup): string {
  const batches = formatBatchCount(batchCount);
  return photoCount > 0 ? `${batches}, ${formatCount(photoCount, 'photo')}` : batches;
}

/** '2 missing photos and 1 damaged batch'. */
export function describeOmissions(backup: CompletedBackup): string {
  const { missingPhotoCount, unreadableRecordCount } = backup;
  return [
    missingPhotoCount > 0 && formatCount(missingPhotoCount, 'missing photo'),
    unreadableRecordCount > 0 &&
      formatCount(unreadableRecordCount, 'damaged batch', 'damaged batches'),
  ]
    .filter(Boolean)
    .join(' and ');
}
