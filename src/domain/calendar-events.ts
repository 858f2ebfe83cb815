import type { Batch, Milestone } from './batch';
import type { CalendarDate } from './calendar-date';
import { getMilestoneLabel, MILESTONE_KIND_LABELS } from './labels';
import { isOverdueMilestone } from './milestone-timing';
import {
  getMilestoneDate,
  isPackagingKind,
  isPendingMilestone,
  isVisibleMilestone,
} from './milestones';
import { getEffectiveStatus } from './status';
import { compareStrings } from './text';

/** In the order of the legend and of a day's dots. */
export const DOT_KINDS = ['brew', 'bottling', 'milestone', 'planned'] as const;
export type DotKind = (typeof DOT_KINDS)[number];

export interface CalendarEvent {
  /** Unique among the events of `batch`. */
  id: string;
  date: CalendarDate;
  title: string;
  dotKind: DotKind;
  batch: Batch;
  /** Null for a brew day and for a competition entry. */
  milestone: Milestone | null;
}

function createBrewEvent(batch: Batch, today: CalendarDate): CalendarEvent | null {
  const date = batch.brewDate;
  // A batch that was dumped before its brew day will never be brewed.
  if (date === null || (batch.status === 'dumped' && date > today)) return null;
  const isPlanned = getEffectiveStatus(batch, today) === 'planned';
  const title = isPlanned ? 'Planned brew' : MILESTONE_KIND_LABELS.brew;
  const dotKind = isPlanned ? 'planned' : 'brew';
  return { id: 'brew', date, title, dotKind, batch, milestone: null };
}

function createMilestoneEvent(batch: Batch, milestone: Milestone): CalendarEvent | null {
  const isDisplayed = milestone.done
    ? isVisibleMilestone(milestone)
    : isPendingMilestone(milestone, batch);
  if (!isDisplayed) return null;
  return {
    id: `milestone:${milestone.id}`,
    date: getMilestoneDate(milestone),
    title: getMilestoneLabel(milestone),
    dotKind: isPackagingKind(milestone.kind) ? 'bottling' : 'milestone',
    batch,
    milestone,
  };
}

/** Returns brew days, done and pending milestones and competition entries, in no particular order. */
export function listCalendarEvents(
  batches: readonly Batch[],
  today: CalendarDate,
): CalendarEvent[] {
  const events: CalendarEvent[] = [];
  for (const batch of batches) {
    const brewEvent = createBrewEvent(batch, today);
    if (brewEvent) events.push(brewEvent);
    for (const milestone of batch.milestones) {
      const milestoneEvent = createMilestoneEvent(batch, milestone);
      if (milestoneEvent) events.push(milestoneEvent);
    }
    for (const { id, date, competition: title } of batch.competitionEntries) {
      events.push({ id: `entry:${id}`, date, title, dotKind: 'milestone', batch, milestone: null });
    }
  }
  return events;
}

/** Orders by date, then by batch name. Ticking a milestone does not reorder its day. */
export function compareEvents(first: CalendarEvent, second: CalendarEvent): number {
  return (
    compareStrings(first.date, second.date) || compareStrings(first.batch.name, second.batch.name)
  );
}

export function isOverdueEvent({ milestone }: CalendarEvent, today: CalendarDate): boolean {
  return milestone !== null && !milestone.done && isOverdueMilestone(milestone, today);
}

/** Latest first: in a neglected log, the recent milestones are the ones that still matter. */
export function listOverdueEvents(
  events: readonly CalendarEvent[],
  today: CalendarDate,
): CalendarEvent[] {
  return events
    .filter((event) => isOverdueEvent(event, today))
    .sort((first, second) => compareEvents(second, first));
}

/** The events from `today` on that are not done, soonest first. */
export function listUpcomingEvents(
  events: readonly CalendarEvent[],
  today: CalendarDate,
): CalendarEvent[] {
  return events
    .filter(({ date, milestone }) => date >= today && !milestone?.done)
    .sort(compareEvents);
}
