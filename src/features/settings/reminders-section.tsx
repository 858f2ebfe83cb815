import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactNode } from 'react';
import { useSnapshot } from 'valtio/react';

import { RowCard } from '@/components/card';
import { Notice } from '@/components/notice';
import { Row } from '@/components/row';
import { Switch } from '@/components/switch';
import { useUpdateSettings } from '@/components/use-update-settings';
import { useSettings, useStore } from '@/store/hooks';
import { getReminderState, syncReminders } from '@/store/reminders/reminder-scheduler';

import { ReminderHourRow } from './reminder-hour-row';
import { SettingsGroup } from './settings-group';

function ReminderProblemNotice(): ReactNode {
  const store = useStore();
  const { problem } = useSnapshot(getReminderState(store));
  const openSettings = (): void => void store.services.system.openSettings().catch(console.warn);
  const retry = (): void => void syncReminders(store, 'always');

  switch (problem) {
    case 'permissionDenied':
      return (
        <Notice
          tone="warning"
          icon={BellOff}
          action={{ label: 'Open settings', onPress: openSettings }}
        >
          Reminders are off in system settings
        </Notice>
      );
    case 'permissionNeeded':
      return (
        <Notice icon={BellOff} action={{ label: 'Allow notifications', onPress: retry }}>
          This phone needs your permission to show reminders
        </Notice>
      );
    case 'schedulingFailed':
      return (
        <Notice tone="error" action={{ label: 'Try again', onPress: retry }}>
          Some reminders couldn’t be set. Your milestones are saved.
        </Notice>
      );
    case null:
      return null;
  }
}

export function RemindersSection(): ReactNode {
  const updateSettings = useUpdateSettings();
  const { remindersOn } = useSettings();
  return (
    <SettingsGroup title="Reminders">
      <RowCard>
        <Row icon={Bell} title="Milestone reminders" subtitle="Planned brew days too">
          <Switch
            label="Milestone reminders"
            isOn={remindersOn}
            onChange={(isOn) => updateSettings({ remindersOn: isOn })}
          />
        </Row>
        {remindersOn ? <ReminderHourRow /> : null}
      </RowCard>
      {remindersOn ? <ReminderProblemNotice /> : null}
    </SettingsGroup>
  );
}
