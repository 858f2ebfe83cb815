import type { LucideIcon } from 'lucide-react-native';
import Activity from 'lucide-react-native/icons/activity';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactNode } from 'react';

import { Notice } from '@/components/notice';
import { useAction } from '@/components/use-action';
import type { Batch } from '@/domain/batch';
import { findPendingGravityCheck } from '@/domain/fermentation';
import { getReadiness, type ReadinessState } from '@/domain/readiness';
import { describeReadiness } from '@/domain/readiness-text';
import { useDateFormatter, useSettings, useStore, useToday } from '@/store/hooks';
import { scheduleGravityCheck } from '@/store/reading-actions';

interface Presentation {
  tone: 'info' | 'success' | 'warning';
  icon?: LucideIcon;
  needsAnotherReading: boolean;
}

const PRESENTATIONS: Record<ReadinessState, Presentation> = {
  needsReadings: { tone: 'info', icon: Hourglass, needsAnotherReading: true },
  stillChanging: { tone: 'info', icon: Activity, needsAnotherReading: true },
  stable: { tone: 'success', needsAnotherReading: false },
  stableButHigh: { tone: 'warning', needsAnotherReading: true },
  stableWithoutOg: { tone: 'info', needsAnotherReading: false },
};

export function ReadinessNotice({ batch }: { batch: Batch }): ReactNode {
  const store = useStore();
  const today = useToday();
  const dateFormatter = useDateFormatter();
  const { gravityUnit } = useSettings();
  const runAction = useAction();
  const { tone, icon, needsAnotherReading } = PRESENTATIONS[getReadiness(batch).state];
  const { title, message } = describeReadiness(batch, { today, gravityUnit, dateFormatter });

  async function addReminder(): Promise<void> {
    await scheduleGravityCheck(store, batch.id);
    store.services.haptics.play('success');
    store.services.toasts.showSuccess('Added to the timeline');
  }

  const reminderAction =
    needsAnotherReading && !findPendingGravityCheck(batch)
      ? { label: 'Remind me in 3 days', onPress: () => runAction(addReminder) }
      : undefined;
  return (
    <Notice tone={tone} icon={icon} title={title} action={reminderAction}>
      {message}
    </Notice>
  );
}
