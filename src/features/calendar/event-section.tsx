import { type ReactNode, useState } from 'react';

import { Divider, RowCard } from '@/components/card';
import { openBatch } from '@/components/navigation';
import { Section } from '@/components/section';
import { Sheet } from '@/components/sheet';
import { SheetList } from '@/components/sheet-list';
import { Text } from '@/components/text';
import type { CalendarEvent } from '@/domain/calendar-events';

import { EventRow } from './event-row';

function getEventKey({ batch, id }: CalendarEvent): string {
  return `${batch.id}:${id}`;
}

interface EventSectionProps {
  title: string;
  events: readonly CalendarEvent[];
  /** The remaining events are in a sheet, behind "Show all". */
  maxRowCount: number;
  shouldShowDates: boolean;
}

/** Has no heading or card when `events` is empty. */
export function EventSection({
  title,
  events,
  maxRowCount,
  shouldShowDates,
}: EventSectionProps): ReactNode {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const showAllAction = { label: `Show all ${events.length}`, onPress: () => setIsSheetOpen(true) };

  function openEventBatch(batchId: string): void {
    setIsSheetOpen(false);
    openBatch(batchId);
  }

  return (
    <>
      {events.length > 0 ? (
        <Section title={title} action={events.length > maxRowCount ? showAllAction : undefined}>
          <RowCard>
            {events.slice(0, maxRowCount).map((event) => (
              <EventRow
                key={getEventKey(event)}
                event={event}
                shouldShowDate={shouldShowDates}
                onOpen={openBatch}
              />
            ))}
          </RowCard>
        </Section>
      ) : null}
      <Sheet
        isTall
        closeLabel="Close"
        title={title}
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
      >
        <SheetList
          data={events}
          keyExtractor={getEventKey}
          ListEmptyComponent={<Text color="textMuted">Nothing left here</Text>}
          ItemSeparatorComponent={Divider}
          renderItem={({ item }) => (
            <EventRow event={item} shouldShowDate={shouldShowDates} onOpen={openEventBatch} />
          )}
        />
      </Sheet>
    </>
  );
}
