import Calculator from 'lucide-react-native/icons/calculator';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { openSheet } from '@/components/navigation';
import { Section } from '@/components/section';
import { useAction } from '@/components/use-action';
import type { Batch, Milestone, Status } from '@/domain/batch';
import { getMilestoneLabel, MILESTONE_KIND_LABELS } from '@/domain/labels';
import { formatDueTiming, isOverdueMilestone } from '@/domain/milestone-timing';
import {
  getMilestoneDate,
  isPendingMilestone,
  isVisibleMilestone,
  sortMilestones,
} from '@/domain/milestones';
import { getDayNumber } from '@/domain/status';
import { capitalize } from '@/domain/text';
import { useDateFormatter, useStore, useToday } from '@/store/hooks';
import { tickMilestone } from '@/store/milestone-actions';
import { spacing } from '@/theme/theme';

import { TimelineRow } from './timeline-row';
import { useChangeStatus } from './use-change-status';

interface RowPosition {
  isFirst: boolean;
  isLast: boolean;
}

function BrewDayRow({ batch, status, ...position }: TimelineProps & RowPosition): ReactNode {
  const { formatDay, formatRelativeDay } = useDateFormatter();
  const { brewDate } = batch;
  const changeStatus = useChangeStatus(batch);
  const isDone = status !== 'planned';
  const timingText = brewDate && (isDone ? 'Day 0' : capitalize(formatRelativeDay(brewDate)));
  return (
    <TimelineRow
      kind="brew"
      label={MILESTONE_KIND_LABELS.brew}
      dateText={brewDate === null ? 'No date yet' : formatDay(brewDate)}
      timingText={timingText ?? ''}
      isDone={isDone}
      onEdit={() => openSheet('reschedule', { batchId: batch.id })}
      onToggle={isDone ? undefined : () => changeStatus('brewing')}
      {...position}
    />
  );
}

interface MilestoneRowProps extends RowPosition {
  batch: Batch;
  milestone: Milestone;
}

function MilestoneRow({ batch, milestone, ...position }: MilestoneRowProps): ReactNode {
  const store = useStore();
  const today = useToday();
  const dates = useDateFormatter();
  const runAction = useAction();
  const date = getMilestoneDate(milestone);
  const dayNumber = getDayNumber(batch, date);
  const isPending = isPendingMilestone(milestone, batch);
  const dayText = dayNumber === null ? '' : `Day ${dayNumber}`;
  const batchId = batch.id;
  return (
    <TimelineRow
      kind={milestone.kind}
      label={getMilestoneLabel(milestone)}
      dateText={dates.formatDay(date)}
      timingText={isPending ? capitalize(formatDueTiming(milestone, today, dates)) : dayText}
      isDone={milestone.done}
      isOverdue={isPending && isOverdueMilestone(milestone, today)}
      onEdit={() => openSheet('milestone', { batchId, milestoneId: milestone.id })}
      onToggle={() => runAction(() => tickMilestone(store, batchId, milestone.id, !milestone.done))}
      {...position}
    >
      {milestone.kind === 'bottle' && (isPending || date === today) ? (
        <Button
          variant="link"
          isCompact
          icon={Calculator}
          label="Priming sugar"
          onPress={() => openSheet('priming', { batchId })}
          style={styles.primingLink}
        />
      ) : null}
    </TimelineRow>
  );
}

interface TimelineProps {
  batch: Batch;
  status: Status;
}

export function TimelineSection({ batch, status }: TimelineProps): ReactNode {
  const milestones = sortMilestones(batch.milestones).filter(isVisibleMilestone);
  const brewDayIndex = milestones.filter(
    (milestone) => getMilestoneDate(milestone) < (batch.brewDate ?? ''),
  ).length;
  const entries = [...milestones.slice(0, brewDayIndex), null, ...milestones.slice(brewDayIndex)];
  return (
    <Section
      title="Timeline"
      action={{
        label: 'Add milestone',
        onPress: () => openSheet('milestone', { batchId: batch.id }),
      }}
    >
      <Card style={styles.card}>
        {entries.map((milestone, index) => {
          const position = { isFirst: index === 0, isLast: index === entries.length - 1 };
          return milestone ? (
            <MilestoneRow key={milestone.id} batch={batch} milestone={milestone} {...position} />
          ) : (
            <BrewDayRow key="brew-day" batch={batch} status={status} {...position} />
          );
        })}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingLeft: 6, paddingVertical: 6 },
  primingLink: { alignSelf: 'flex-start', marginTop: -spacing.sm },
});
