import Clock from 'lucide-react-native/icons/clock';
import { type ReactNode, useState } from 'react';
import { ScrollView, View } from 'react-native';

import { Chip, ChipGroup } from '@/components/chip';
import { Row } from '@/components/row';
import { Sheet } from '@/components/sheet';
import { Text } from '@/components/text';
import { useAction } from '@/components/use-action';
import { toLocalInstant } from '@/domain/calendar-date';
import { useDateFormatter, useSettings, useStore } from '@/store/hooks';
import { updateSettings } from '@/store/settings-actions';
import { spacing } from '@/theme/theme';

const DAY_PERIODS = [
  { title: 'Morning', hours: [6, 7, 8, 9, 10, 11] },
  { title: 'Afternoon', hours: [12, 13, 14, 15, 16, 17] },
  { title: 'Evening', hours: [18, 19, 20, 21, 22, 23] },
  { title: 'Night', hours: [0, 1, 2, 3, 4, 5] },
];
/** A day without a daylight-saving change, so that all 24 hours exist. */
const REFERENCE_DATE = '2025-01-15';
const CONTENT_STYLE = { gap: spacing.md };

export function ReminderHourRow(): ReactNode {
  const store = useStore();
  const runAction = useAction();
  const { reminderHour } = useSettings();
  const { formatTime } = useDateFormatter();
  const [isOpen, setIsOpen] = useState(false);
  const formatHour = (hour: number): string => formatTime(toLocalInstant(REFERENCE_DATE, hour));

  function selectHour(hour: number): void {
    setIsOpen(false);
    runAction(() => updateSettings(store, { reminderHour: hour }));
  }

  return (
    <>
      <Row
        icon={Clock}
        title="Time of day"
        value={`Around ${formatHour(reminderHour)}`}
        onPress={() => setIsOpen(true)}
      />
      <Sheet title="Remind me around" isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <ScrollView nestedScrollEnabled contentContainerStyle={CONTENT_STYLE}>
          {DAY_PERIODS.map(({ title, hours }) => (
            <View key={title} role="radiogroup" aria-label={title}>
              <Text variant="secondary" color="textMuted" isBold>
                {title}
              </Text>
              <ChipGroup>
                {hours.map((hour) => (
                  <Chip
                    key={hour}
                    role="radio"
                    label={formatHour(hour)}
                    isSelected={hour === reminderHour}
                    onPress={() => selectHour(hour)}
                  />
                ))}
              </ChipGroup>
            </View>
          ))}
        </ScrollView>
      </Sheet>
    </>
  );
}
