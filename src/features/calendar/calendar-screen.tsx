import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useMemo } from 'react';

import { Button } from '@/components/button';
import { TabHeader } from '@/components/headers';
import { Screen, ScreenScrollView } from '@/components/screen';
import { listCalendarEvents } from '@/domain/calendar-events';
import { buildCalendarMonth } from '@/domain/calendar-month';
import { useBatches, useStoreState, useToday } from '@/store/hooks';

import { Agenda } from './agenda';
import { MonthCard } from './month-card';
import { useCalendarSelection } from './use-calendar-selection';

export function CalendarScreen(): ReactNode {
  const batches = useBatches();
  const today = useToday();
  const firstWeekday = useStoreState((state) => state.locale.firstWeekday);
  const selection = useCalendarSelection();
  const { monthStart, selectedDate } = selection;

  const allEvents = useMemo(() => listCalendarEvents(batches, today), [batches, today]);
  const month = useMemo(
    () => buildCalendarMonth(allEvents, monthStart, firstWeekday),
    [allEvents, monthStart, firstWeekday],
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
        <Agenda
          allEvents={allEvents}
          monthEvents={month.events}
          monthStart={monthStart}
          selectedDate={selectedDate}
        />
      </ScreenScrollView>
    </Screen>
  );
}
