import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { memo, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { IconButton } from '@/components/icon-button';
import { Text } from '@/components/text';
import { DOT_KINDS, type DotKind } from '@/domain/calendar-events';
import type { CalendarMonth } from '@/domain/calendar-month';
import { useDateFormatter, useToday } from '@/store/hooks';
import { spacing } from '@/theme/theme';

import { GRID_FONT_SIZE_MULTIPLIER } from './day-cell';
import { EventDot } from './event-dot';
import { MonthGrid } from './month-grid';
import { MonthSwiper } from './month-swiper';
import type { CalendarSelection } from './use-calendar-selection';

const DOT_LABELS: Record<DotKind, string> = {
  brew: 'Brew day',
  bottling: 'Bottling',
  milestone: 'Milestone',
  planned: 'Planned',
};

/** Below this window width at the default text size, the full month name would wrap. */
const MIN_FULL_TITLE_WIDTH = 360;

function MonthHeader({ selection }: { selection: CalendarSelection }): ReactNode {
  const { monthStart, selectedDate, moveMonth, selectToday } = selection;
  const today = useToday();
  const { formatDate } = useDateFormatter();
  const { width, fontScale } = useWindowDimensions();
  const isNarrow = width / fontScale < MIN_FULL_TITLE_WIDTH;
  return (
    <View style={styles.header}>
      <Text
        variant="title"
        role="heading"
        aria-live="polite"
        maxFontSizeMultiplier={GRID_FONT_SIZE_MULTIPLIER}
        style={styles.title}
      >
        {formatDate(monthStart, isNarrow ? 'shortMonthWithYear' : 'monthWithYear')}
      </Text>
      {selectedDate === today ? null : (
        <Button variant="link" isCompact label="Today" onPress={selectToday} />
      )}
      <IconButton
        variant="plain"
        icon={ChevronLeft}
        label="Previous month"
        onPress={() => moveMonth(-1)}
      />
      <IconButton
        variant="plain"
        icon={ChevronRight}
        label="Next month"
        onPress={() => moveMonth(1)}
      />
    </View>
  );
}

/** Hidden from screen readers, to which each day names its events. */
const Legend = memo(function Legend(): ReactNode {
  return (
    <View aria-hidden style={styles.legend}>
      {DOT_KINDS.map((kind) => (
        <View key={kind} style={styles.legendItem}>
          <EventDot kind={kind} />
          <Text variant="caption" color="textMuted">
            {DOT_LABELS[kind]}
          </Text>
        </View>
      ))}
    </View>
  );
});

interface MonthCardProps {
  month: CalendarMonth;
  selection: CalendarSelection;
}

export function MonthCard({ month, selection }: MonthCardProps): ReactNode {
  const { selectedDate, selectDate, moveMonth } = selection;
  return (
    <Card style={styles.card}>
      <MonthHeader selection={selection} />
      <MonthSwiper onSwipe={moveMonth}>
        <MonthGrid month={month} selectedDate={selectedDate} onSelect={selectDate} />
      </MonthSwiper>
      <Legend />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: spacing.xs, paddingTop: 6, gap: spacing.xs, overflow: 'hidden' },
  header: { flexDirection: 'row', alignItems: 'center', paddingLeft: 10 },
  title: { flex: 1 },
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-around',
    columnGap: 6,
    paddingTop: spacing.xs,
  },
  legendItem: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
