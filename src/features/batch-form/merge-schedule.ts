import type { Milestone } from '@/domain/batch';

import type { Schedule } from './batch-form-values';

function mergeMilestones(
  initial: Milestone[],
  edited: Milestone[],
  stored: Milestone[],
): Milestone[] {
  const isInitial = ({ id }: Milestone): boolean => initial.some((other) => other.id === id);
  const keptMilestones = edited.map((milestone) => {
    const storedMilestone = stored.find(({ id }) => id === milestone.id);
    if (!storedMilestone) return milestone;
    return { ...milestone, done: storedMilestone.done, doneDate: storedMilestone.doneDate };
  });
  return [...keptMilestones, ...stored.filter((milestone) => !isInitial(milestone))];
}

/**
 * A reminder's "Mark done" can change the stored batch while the form is open. Keeps what changed
 * between `initial` and `stored`, unless `edited` changes the same field.
 */
export function mergeSchedule(initial: Schedule, edited: Schedule, stored: Schedule): Schedule {
  return {
    brewDate: edited.brewDate === initial.brewDate ? stored.brewDate : edited.brewDate,
    status: edited.status === initial.status ? stored.status : edited.status,
    milestones: mergeMilestones(initial.milestones, edited.milestones, stored.milestones),
  };
}
