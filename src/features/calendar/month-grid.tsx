import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/text';
import type { CalendarDate } from '@/domain/calendar-date';
import type { CalendarMonth } from '@/domain/calendar-month';
import { useDateFormatter, useToday } from '@/store/hooks';
import { spacing } from '@/theme/theme';

import { DayCell, GRID_FONT_SIZE_MULTIPLIER } from './day-cell';

interface MonthGridProps {
  month: CalendarMonth;
  selectedDate: CalendarDate | null;
  onSelect: (date: CalendarDate) => void;
}

export function MonthGrid({ month, selectedDate, onSelect }: MonthGridProps): ReactNode {
  const today = useToday();
  const { formatDate } = useDateFormatter();
  // Index keys keep the native views mounted when the month changes.
  return (
    <View role="radiogroup" aria-label="Day">
      <View aria-hidden style={[styles.row, styles.weekdays]}>
        {month.columnDates.map((date, columnIndex) => (
          <Text
            key={columnIndex}
            variant="caption"
            color="textMuted"
            isCentered
            maxFontSizeMultiplier={GRID_FONT_SIZE_MULTIPLIER}
            style={styles.column}
          >
            {formatDate(date, 'weekdayInitial')}
          </Text>
        ))}
      </View>
      {month.weeks.map((week, weekIndex) => (
        <View key={weekIndex} style={styles.row}>
          {week.map((day, columnIndex) =>
            day ? (
              <DayCell
                key={columnIndex}
                day={day}
                isToday={day.date === today}
                isSelected={day.date === selectedDate}
                formatDate={formatDate}
                onSelect={onSelect}
              />
            ) : (
              <View key={columnIndex} style={styles.column} />
            ),
          )}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  weekdays: { paddingBottom: spacing.xs },
  column: { flex: 1 },
});
