import Clock from 'lucide-react-native/icons/clock';
import { type ReactNode, useState } from 'react';
import { ScrollView, View } from 'react-native';

import { Row } from '@/components/row';
import { Sheet } from '@/components/sheet';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { useUpdateSettings } from '@/components/use-update-settings';
import { toLocalInstant } from '@/domain/calendar-date';
import { useDateFormatter, useSettings } from '@/store/hooks';
import { MIN_TOUCH_SIZE, radius, spacing } from '@/theme/theme';
import { createThemedStyles } from '@/theme/use-theme';

const HOURS = Array.from({ length: 24 }, (_, hour) => hour);
/** A day without a daylight-saving change, so that all 24 hours exist. */
const REFERENCE_DATE = '2025-01-15';

interface HourOptionProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
}

function HourOption({ label, isSelected, onPress }: HourOptionProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.option, isSelected && styles.selectedOption]}
    >
      <Text
        variant="secondary"
        color={isSelected ? 'onAccent' : 'text'}
        isBold={isSelected}
        isCentered
        maxFontSizeMultiplier={1.5}
      >
        {label}
      </Text>
    </Touchable>
  );
}

/** Offers whole hours; a system time picker would also offer minutes, which are not stored. */
export function ReminderHourRow(): ReactNode {
  const styles = useStyles();
  const updateSettings = useUpdateSettings();
  const { reminderHour } = useSettings();
  const { formatTime } = useDateFormatter();
  const [isOpen, setIsOpen] = useState(false);
  const formatHour = (hour: number): string => formatTime(toLocalInstant(REFERENCE_DATE, hour));

  function selectHour(hour: number): void {
    setIsOpen(false);
    updateSettings({ reminderHour: hour });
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
        <ScrollView nestedScrollEnabled>
          <View role="radiogroup" aria-label="Hour" style={styles.grid}>
            {HOURS.map((hour) => (
              <HourOption
                key={hour}
                label={formatHour(hour)}
                isSelected={hour === reminderHour}
                onPress={() => selectHour(hour)}
              />
            ))}
          </View>
        </ScrollView>
      </Sheet>
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  option: {
    flexGrow: 1,
    flexBasis: '22%',
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selectedOption: { backgroundColor: colors.accent, borderColor: colors.accent },
}));
