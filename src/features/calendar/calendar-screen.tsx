import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { memo, type ReactNode, useDeferredValue, useMemo } from 'react';

import { Button } from '@/components/button';
import { TabHeader } from '@/components/headers';
import { Screen, ScreenScrollView } from '@/components/screen';
import { listCalendarEvents } from '@/domain/calendar-events';
import { buildCalendarMonth } from '@/domain/calendar-month';
import { useBatches, useStoreState, useToday } from '@/store/hooks';

import { Agenda, type AgendaProps } from './agenda';
import { MonthCard } from './month-card';
import { useCalendarSelection } from './use-calendar-selection';

export const CalendarScreen = memo(function CalendarScreen(): ReactNode {
  const batches = useDeferredValue(useBatches());
  const today = useToday();
  const firstWeekday = useStoreState((state) => state.locale.firstWeekday);
  const selection = useCalendarSelection();
  const { monthStart, selectedDate } = selection;

  const allEvents = useMemo(() => listCalendarEvents(batches, today), [batches, today]);
  const month = useMemo(
    () => buildCalendarMonth(allEvents, monthStart, firstWeekday),
    [allEvents, monthStart, firstWeekday],
  );

  // The grid is drawn first; the lists below it follow in an interruptible render.
  const agendaProps = useDeferredValue<AgendaProps | null>(
    useMemo(
      () => ({ allEvents, monthEvents: month.events, monthStart, selectedDate }),
      [allEvents, month, monthStart, selectedDate],
    ),
    null,
  );

  function planBrew(): void {
    const plannedDate = selectedDate ?? (monthStart > today ? monthStart : today);
    router.navigate({ pathname: '/batches/new', params: { plannedDate } });
  }

  return (
    <Screen>
      <TabHeader title="Calendar">
        <Button isCompact icon={Plus} label="Plan brew" onPress={planBrew} />
      </TabHeader>
      <ScreenScrollView>
        <MonthCard month={month} selection={selection} />
        {agendaProps ? <Agenda {...agendaProps} /> : null}
      </ScreenScrollView>
    </Screen>
  );
});
