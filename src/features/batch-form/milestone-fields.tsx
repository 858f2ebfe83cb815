import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { Chip, ChipGroup } from '@/components/chip';
import { DateInput } from '@/components/form/date-field';
import { Field } from '@/components/form/field';
import { TextInput } from '@/components/form/text-input';
import type { Milestone, MilestoneKind } from '@/domain/batch';
import { addCalendarDays } from '@/domain/calendar-date';
import {
  getMilestoneLabel,
  MILESTONE_KIND_LABELS,
  SELECTABLE_MILESTONE_KINDS,
} from '@/domain/labels';
import { MAX_NAME_LENGTH } from '@/domain/limits';
import {
  createMilestone,
  DAYS_TO_BOTTLE,
  DAYS_TO_READY,
  isVisibleMilestone,
} from '@/domain/milestones';
import { removeRecord, upsertRecord } from '@/domain/records';
import { useServices } from '@/services/services-context';
import { spacing } from '@/theme/theme';

import { useBatchForm } from './batch-form-context';

const SUGGESTED_DAY_NUMBERS: Record<MilestoneKind, number> = {
  brew: 0,
  dryhop: 7,
  transfer: 7,
  custom: 7,
  bottle: DAYS_TO_BOTTLE,
  keg: DAYS_TO_BOTTLE,
  ready: DAYS_TO_BOTTLE + DAYS_TO_READY,
};

interface MilestoneInputProps {
  milestone: Milestone;
  onChange: (milestone: Milestone) => void;
  onRemove: () => void;
}

function MilestoneInput({ milestone, onChange, onRemove }: MilestoneInputProps): ReactNode {
  const { isGuided } = useBatchForm();
  const isCustom = milestone.kind === 'custom';
  return (
    <View style={styles.milestone}>
      <DateInput
        label={isCustom ? 'Other milestone' : getMilestoneLabel(milestone)}
        value={milestone.dueDate}
        hint={
          isGuided && milestone.kind === 'bottle'
            ? 'Two weeks is typical. Check that the gravity has stopped falling first.'
            : undefined
        }
        onChange={(dueDate) => onChange({ ...milestone, dueDate })}
        onClear={onRemove}
      />
      {isCustom ? (
        <TextInput
          label="Milestone name"
          placeholder="Name it: cold crash, add fruit…"
          maxLength={Math.max(MAX_NAME_LENGTH, milestone.label.length)}
          value={milestone.label}
          onChangeText={(label) => onChange({ ...milestone, label })}
        />
      ) : null}
    </View>
  );
}

/** Edits the undone milestones. Done ones are edited from the timeline. */
export function MilestoneFields(): ReactNode {
  const { system } = useServices();
  const { form, parseContext } = useBatchForm();
  const { field } = useController({ control: form.control, name: 'milestones' });
  const milestones = field.value;
  const addableKinds = SELECTABLE_MILESTONE_KINDS.filter(
    (kind) =>
      kind === 'custom' || kind === 'dryhop' || !milestones.some((other) => other.kind === kind),
  );

  function addMilestone(kind: MilestoneKind): void {
    const startDate = form.getValues('brewDate') ?? parseContext.today;
    const dueDate = addCalendarDays(startDate, SUGGESTED_DAY_NUMBERS[kind]);
    const label = kind === 'custom' ? '' : MILESTONE_KIND_LABELS[kind];
    field.onChange([...milestones, createMilestone(system.createId(), kind, dueDate, label)]);
  }

  return (
    <>
      {milestones
        .filter((milestone) => !milestone.done && isVisibleMilestone(milestone))
        .map((milestone) => (
          <MilestoneInput
            key={milestone.id}
            milestone={milestone}
            onChange={(changed) => field.onChange(upsertRecord(milestones, changed))}
            onRemove={() => field.onChange(removeRecord(milestones, milestone.id))}
          />
        ))}
      <Field label="Add a milestone">
        <ChipGroup>
          {addableKinds.map((kind) => (
            <Chip
              key={kind}
              icon={Plus}
              label={MILESTONE_KIND_LABELS[kind]}
              accessibilityLabel={`Add milestone: ${MILESTONE_KIND_LABELS[kind]}`}
              onPress={() => addMilestone(kind)}
            />
          ))}
        </ChipGroup>
      </Field>
    </>
  );
}

const styles = StyleSheet.create({ milestone: { gap: spacing.sm } });
