import type { Milestone, MilestoneKind } from '@/domain/batch';
import type { CalendarDate } from '@/domain/calendar-date';
import {
  acceptField,
  combineFields,
  type FormResult,
  parseTextField,
  rejectField,
} from '@/domain/field-parsers';
import { MILESTONE_KIND_LABELS } from '@/domain/labels';
import { getMilestoneDate } from '@/domain/milestones';

export interface MilestoneValues {
  kind: MilestoneKind;
  /** Blank for the kind's own label. */
  label: string;
  /** The day it was done for a done milestone, otherwise the day it is due. */
  date: CalendarDate;
}

export function createMilestoneValues(
  milestone: Milestone | undefined,
  today: CalendarDate,
): MilestoneValues {
  if (!milestone) return { kind: 'dryhop', label: '', date: today };
  const { kind, label } = milestone;
  const hasOwnLabel = kind === 'custom' || label !== MILESTONE_KIND_LABELS[kind];
  return { kind, label: hasOwnLabel ? label : '', date: getMilestoneDate(milestone) };
}

export function parseMilestone({
  kind,
  label,
  date,
}: MilestoneValues): FormResult<MilestoneValues> {
  const isBlank = label.trim() === '';
  return combineFields<MilestoneValues>({
    kind: acceptField(kind),
    label:
      isBlank && kind === 'custom'
        ? rejectField('Name this milestone')
        : parseTextField(isBlank ? MILESTONE_KIND_LABELS[kind] : label),
    date: acceptField(date),
  });
}

export function applyMilestoneValues(
  milestone: Milestone,
  { kind, label, date }: MilestoneValues,
): Milestone {
  return {
    ...milestone,
    kind,
    label,
    ...(milestone.done ? { doneDate: date } : { dueDate: date }),
  };
}
