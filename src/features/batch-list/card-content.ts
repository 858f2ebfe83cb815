import type { Batch, MilestoneKind, Status } from '@/domain/batch';
import { getBatchFigures } from '@/domain/batch-figures';
import type { CalendarDate } from '@/domain/calendar-date';
import { calculateFermentationProgress } from '@/domain/expected-gravity';
import type { DateFormatter } from '@/domain/format-dates';
import { formatAbv, formatGravity } from '@/domain/format-figures';
import { getMilestoneLabel, METHOD_LABELS } from '@/domain/labels';
import { formatDueTiming, isOverdueMilestone } from '@/domain/milestone-timing';
import { findNextMilestone } from '@/domain/milestones';
import type { GravityUnit } from '@/domain/settings';
import { getDayNumber, getEffectiveStatus, isActiveStatus } from '@/domain/status';

export interface NextStep {
  kind: MilestoneKind;
  label: string;
  timing: string;
  isOverdue: boolean;
}

export interface CardContent {
  status: Status;
  subtitle: string;
  abvText: string | null;
  rating: number | null;
  timingText: string | null;
  progress: number | null;
  nextStep: NextStep | null;
  award: string | null;
}

interface CardContext {
  today: CalendarDate;
  dates: DateFormatter;
  gravityUnit: GravityUnit;
}

function getTimingText(batch: Batch, status: Status, context: CardContext): string | null {
  const { today, dates, gravityUnit } = context;
  const { brewDate } = batch;
  if (status === 'planned') {
    return brewDate === null ? 'No date yet' : `Brew ${dates.formatRelativeDay(brewDate)}`;
  }
  const { currentGravity, rating } = getBatchFigures(batch);
  if (!isActiveStatus(status)) {
    return rating === null ? brewDate && dates.formatDate(brewDate, 'shortMonthWithYear') : null;
  }
  const dayNumber = getDayNumber(batch, today);
  const parts = [
    dayNumber !== null && `Day ${dayNumber}`,
    currentGravity !== null && formatGravity(currentGravity, gravityUnit),
  ];
  return parts.filter(Boolean).join(' · ') || null;
}

function getNextStep(batch: Batch, { today, dates }: CardContext): NextStep | null {
  const milestone = findNextMilestone(batch);
  if (!milestone) return null;
  return {
    kind: milestone.kind,
    label: getMilestoneLabel(milestone),
    timing: formatDueTiming(milestone, today, dates),
    isOverdue: isOverdueMilestone(milestone, today),
  };
}

export function buildCardContent(batch: Batch, context: CardContext): CardContent {
  const status = getEffectiveStatus(batch, context.today);
  const { abv, isAbvProvisional, isGravityProvisional, rating } = getBatchFigures(batch);
  const subtitle = batch.style || METHOD_LABELS[batch.method];
  const abvText = abv === null ? null : formatAbv(abv, isAbvProvisional);
  const timingText = getTimingText(batch, status, context);
  const award = batch.competitionEntries.findLast((entry) => entry.award !== '')?.award ?? null;
  const isInProgress = isActiveStatus(status) && isGravityProvisional;
  return {
    status,
    subtitle,
    abvText,
    rating,
    timingText,
    award,
    progress: isInProgress ? calculateFermentationProgress(batch) : null,
    nextStep: status === 'planned' ? null : getNextStep(batch, context),
  };
}
