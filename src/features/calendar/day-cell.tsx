import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import type { CalendarDate } from '@/domain/calendar-date';
import type { CalendarEvent } from '@/domain/calendar-events';
import type { CalendarDay } from '@/domain/calendar-month';
import { formatCount } from '@/domain/format-figures';
import type { DateFormatter } from '@/domain/format-dates';
import { createThemedStyles } from '@/theme/use-theme';

import { DOT_SIZE, EventDot } from './event-dot';

const MAX_SPOKEN_EVENT_COUNT = 3;
const CIRCLE_SIZE = 30;
/** Seven columns leave no room for larger text. */
export const GRID_FONT_SIZE_MULTIPLIER = 1.3;

function describeEvents(events: readonly CalendarEvent[]): string {
  if (events.length === 0) return 'no events';
  if (events.length > MAX_SPOKEN_EVENT_COUNT) return formatCount(events.length, 'event');
  return events.map(({ title, batch }) => `${title}, ${batch.name}`).join('; ');
}

interface DayCellProps {
  day: CalendarDay;
  isToday: boolean;
  isSelected: boolean;
  formatDate: DateFormatter['formatDate'];
  onSelect: (date: CalendarDate) => void;
}

export const DayCell = memo(function DayCell({
  day,
  isToday,
  isSelected,
  formatDate,
  onSelect,
}: DayCellProps): ReactNode {
  const styles = useStyles();
  const dateText = `${isToday ? 'Today, ' : ''}${formatDate(day.date, 'full')}`;
  const unselectedColor = isToday ? 'accent' : 'text';
  return (
    <Touchable
      role="radio"
      aria-label={`${dateText}: ${describeEvents(day.events)}`}
      aria-checked={isSelected}
      onPress={() => onSelect(day.date)}
      style={styles.cell}
    >
      <View style={[styles.circle, isToday && styles.today, isSelected && styles.selected]}>
        <Text
          color={isSelected ? 'onAccent' : unselectedColor}
          isBold={isSelected || isToday}
          maxFontSizeMultiplier={GRID_FONT_SIZE_MULTIPLIER}
        >
          {day.dayOfMonth}
        </Text>
      </View>
      <View style={styles.dots}>
        {day.dotKinds.map((kind) => (
          <EventDot key={kind} kind={kind} />
        ))}
      </View>
    </Touchable>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  cell: { flex: 1, minHeight: 48, alignItems: 'center', justifyContent: 'center', gap: 1.5 },
  circle: {
    minWidth: CIRCLE_SIZE,
    minHeight: CIRCLE_SIZE,
    borderRadius: CIRCLE_SIZE,
    borderWidth: 1.5,
    borderColor: 'transparent',
    alignItems: 'center',
    justifyContent: 'center',
  },
  today: { borderColor: colors.accent },
  selected: { backgroundColor: colors.accent, borderColor: colors.accent },
  dots: { height: DOT_SIZE, flexDirection: 'row', gap: 2 },
}));
