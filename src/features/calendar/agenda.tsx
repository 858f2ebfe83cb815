import { memo, type ReactNode, useMemo } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/card';
import { Section } from '@/components/section';
import { Text } from '@/components/text';
import type { CalendarDate } from '@/domain/calendar-date';
import {
  type CalendarEvent,
  listOverdueEvents,
  listUpcomingEvents,
} from '@/domain/calendar-events';
import { getMonthStart } from '@/domain/calendar-month';
import { useDateFormatter, useToday } from '@/store/hooks';
import { spacing } from '@/theme/theme';

import { EventSection } from './event-section';

const MAX_SELECTED_ROW_COUNT = 6;
const MAX_OVERDUE_ROW_COUNT = 3;
const MAX_UPCOMING_ROW_COUNT = 5;

function EmptyMonthCard({ canPlan }: { canPlan: boolean }): ReactNode {
  return (
    <Card style={styles.emptyMonth}>
      <Text isBold isCentered>
        Nothing scheduled
      </Text>
      <Text variant="secondary" color="textMuted" isCentered>
        {canPlan
          ? 'Pick a day and tap Plan brew. Brew days and milestones will show up here.'
          : 'No brew days or milestones in this month.'}
      </Text>
    </Card>
  );
}

export interface AgendaProps {
  allEvents: readonly CalendarEvent[];
  monthEvents: readonly CalendarEvent[];
  monthStart: CalendarDate;
  selectedDate: CalendarDate | null;
}

/** The events of the selected day or month, then the other overdue and upcoming events. */
export const Agenda = memo(function Agenda({
  allEvents,
  monthEvents,
  monthStart,
  selectedDate,
}: AgendaProps): ReactNode {
  const today = useToday();
  const { formatDate, formatDay } = useDateFormatter();
  const overdueEvents = useMemo(() => listOverdueEvents(allEvents, today), [allEvents, today]);
  const upcomingEvents = useMemo(() => listUpcomingEvents(allEvents, today), [allEvents, today]);

  const selectedEvents =
    selectedDate === null ? monthEvents : monthEvents.filter(({ date }) => date === selectedDate);
  const selectedEventSet = new Set(selectedEvents);
  const isUnselected = (event: CalendarEvent): boolean => !selectedEventSet.has(event);

  function getSelectionTitle(): string {
    if (selectedDate === null) return formatDate(monthStart, 'month');
    return selectedDate === today ? 'Today' : formatDay(selectedDate);
  }

  return (
    <>
      {monthEvents.length === 0 ? (
        <EmptyMonthCard canPlan={monthStart >= getMonthStart(today)} />
      ) : null}
      {monthEvents.length > 0 && selectedEvents.length === 0 ? (
        <Section title={getSelectionTitle()}>
          <Card>
            <Text color="textMuted">Nothing on this day</Text>
          </Card>
        </Section>
      ) : null}
      <EventSection
        title={getSelectionTitle()}
        events={selectedEvents}
        maxRowCount={MAX_SELECTED_ROW_COUNT}
        shouldShowDates={selectedDate === null}
      />
      <EventSection
        title="Overdue"
        events={overdueEvents.filter(isUnselected)}
        maxRowCount={MAX_OVERDUE_ROW_COUNT}
        shouldShowDates
      />
      <EventSection
        title="Coming up"
        events={upcomingEvents.filter(isUnselected)}
        maxRowCount={MAX_UPCOMING_ROW_COUNT}
        shouldShowDates
      />
    </>
  );
});

const styles = StyleSheet.create({
  emptyMonth: { gap: spacing.xs, paddingVertical: spacing.xl },
});
