import type { LucideIcon } from 'lucide-react-native';
import Trophy from 'lucide-react-native/icons/trophy';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CheckCircle } from '@/components/check-circle';
import { getMilestoneColor, MILESTONE_ICONS } from '@/components/milestone-appearance';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { useAction } from '@/components/use-action';
import type { Milestone } from '@/domain/batch';
import { type CalendarDate, countDaysBetween } from '@/domain/calendar-date';
import { type CalendarEvent, isOverdueEvent } from '@/domain/calendar-events';
import type { DateFormatter } from '@/domain/format-dates';
import { formatDueTiming } from '@/domain/milestone-timing';
import { getDayNumber } from '@/domain/status';
import { findBatch } from '@/store/batch-actions';
import { useDateFormatter, useStore, useToday } from '@/store/hooks';
import { tickMilestone } from '@/store/milestone-actions';
import { spacing, type Theme } from '@/theme/theme';
import { useTheme } from '@/theme/use-theme';

const ICON_CIRCLE_SIZE = 40;

function getAppearance(event: CalendarEvent, theme: Theme): { Icon: LucideIcon; color: string } {
  const isCompetitionEntry = event.milestone === null && event.dotKind === 'milestone';
  if (isCompetitionEntry) return { Icon: Trophy, color: theme.colors.event.milestone };
  const kind = event.milestone?.kind ?? 'brew';
  return { Icon: MILESTONE_ICONS[kind], color: getMilestoneColor(kind, theme) };
}

function formatEventDate(
  date: CalendarDate,
  today: CalendarDate,
  formatter: DateFormatter,
): string {
  const dayCount = countDaysBetween(today, date);
  if (dayCount === 0) return 'Today';
  if (dayCount === 1) return 'Tomorrow';
  const isWithinWeek = dayCount > 0 && dayCount < 7;
  return isWithinWeek ? formatter.formatDate(date, 'weekday') : formatter.formatDay(date);
}

function formatDayNumber({ batch, date, milestone }: CalendarEvent): string | null {
  const dayNumber = getDayNumber(batch, date);
  return milestone && dayNumber !== null && dayNumber > 0 ? `Day ${dayNumber}` : null;
}

interface MilestoneCheckboxProps {
  event: CalendarEvent;
  milestone: Milestone;
  color: string;
}

function MilestoneCheckbox({ event, milestone, color }: MilestoneCheckboxProps): ReactNode {
  const store = useStore();
  const runAction = useAction();
  const { textMuted } = useTheme().colors;
  const today = useToday();
  // Unticking discards `doneDate`, which a stray tap on a past month must not do.
  const isReadOnly = milestone.done && event.date !== today;

  async function toggleMilestone(): Promise<void> {
    await tickMilestone(store, event.batch.id, milestone.id, !milestone.done);
    // A done milestone is listed on the day when it was done, so it can leave the visible list.
    const { milestones = [] } = findBatch(store, event.batch.id) ?? {};
    const isDone = milestones.some(({ id, done }) => id === milestone.id && done);
    if (isDone && event.date !== today) {
      store.services.toasts.showSuccess('Done, and moved to today');
    }
  }

  return (
    <View style={styles.checkbox}>
      <CheckCircle
        label={`${event.title}, ${event.batch.name}`}
        isChecked={milestone.done}
        color={milestone.done ? color : textMuted}
        onPress={isReadOnly ? undefined : () => runAction(toggleMilestone)}
      />
    </View>
  );
}

interface EventRowProps {
  event: CalendarEvent;
  /** False under a heading that names the day. */
  shouldShowDate: boolean;
  onOpen: (batchId: string) => void;
}

export const EventRow = memo(function EventRow({
  event,
  shouldShowDate,
  onOpen,
}: EventRowProps): ReactNode {
  const theme = useTheme();
  const today = useToday();
  const formatter = useDateFormatter();
  const { title, batch, date, milestone } = event;
  const { Icon, color } = getAppearance(event, theme);
  const isOverdue = isOverdueEvent(event, today);

  function getTiming(): string | null {
    if (isOverdue && milestone) return formatDueTiming(milestone, today, formatter);
    return shouldShowDate ? formatEventDate(date, today, formatter) : formatDayNumber(event);
  }
  const timing = getTiming();

  return (
    <View style={styles.row}>
      <Touchable
        aria-label={[title, batch.name, timing, milestone?.done && 'done']
          .filter(Boolean)
          .join(', ')}
        onPress={() => onOpen(batch.id)}
        style={styles.link}
      >
        <View style={[styles.iconCircle, { backgroundColor: theme.getTint(color) }]}>
          <Icon size={20} color={color} />
        </View>
        <View style={styles.text}>
          <Text isBold numberOfLines={2}>
            {title}
          </Text>
          <View style={styles.details}>
            <Text variant="secondary" color="textMuted" numberOfLines={2} style={styles.batchName}>
              {timing ? `${batch.name} · ` : batch.name}
            </Text>
            {timing ? (
              <Text variant="secondary" color={isOverdue ? 'danger' : 'textMuted'}>
                {timing}
              </Text>
            ) : null}
          </View>
        </View>
      </Touchable>
      {milestone ? <MilestoneCheckbox event={event} milestone={milestone} color={color} /> : null}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  link: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: 10,
  },
  iconCircle: {
    width: ICON_CIRCLE_SIZE,
    height: ICON_CIRCLE_SIZE,
    borderRadius: ICON_CIRCLE_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  text: { flex: 1 },
  details: { flexDirection: 'row', flexWrap: 'wrap' },
  batchName: { flexShrink: 1 },
  checkbox: { marginRight: -spacing.xs },
});
