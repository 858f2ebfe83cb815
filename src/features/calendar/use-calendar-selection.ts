import { useCallback, useState } from 'react';

import type { CalendarDate } from '@/domain/calendar-date';
import { addCalendarMonths, getMonthStart } from '@/domain/calendar-month';
import { useToday } from '@/store/hooks';

interface Position {
  monthStart: CalendarDate;
  /** Null when the whole month is listed. */
  selectedDate: CalendarDate | null;
}

export interface CalendarSelection extends Position {
  selectDate: (date: CalendarDate) => void;
  selectToday: () => void;
  moveMonth: (monthCount: number) => void;
}

function getDatePosition(date: CalendarDate): Position {
  return { monthStart: getMonthStart(date), selectedDate: date };
}

export function useCalendarSelection(): CalendarSelection {
  const today = useToday();
  // Null stands for today, so that the selection follows midnight.
  const [chosenPosition, setChosenPosition] = useState<Position | null>(null);
  const position = chosenPosition ?? getDatePosition(today);

  const selectDate = useCallback(
    (date: CalendarDate) => setChosenPosition(date === today ? null : getDatePosition(date)),
    [today],
  );

  function moveMonth(monthCount: number): void {
    const monthStart = addCalendarMonths(position.monthStart, monthCount);
    const isCurrentMonth = monthStart === getMonthStart(today);
    setChosenPosition(isCurrentMonth ? null : { monthStart, selectedDate: null });
  }

  return { ...position, selectDate, moveMonth, selectToday: () => selectDate(today) };
}
