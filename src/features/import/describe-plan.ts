import { formatBatchCount, formatCount } from '@/domain/format-figures';
import type { ImportPlan } from '@/domain/merge';
import { capitalize } from '@/domain/text';

const MAX_LISTED_NAME_COUNT = 3;

function describeRemoval({ removedBatches }: ImportPlan): string {
  const names = removedBatches.slice(0, MAX_LISTED_NAME_COUNT).map(({ name }) => name);
  const otherCount = removedBatches.length - names.length;
  const list = names.join(', ') + (otherCount > 0 ? ` and ${otherCount} more` : '');
  return `${formatBatchCount(removedBatches.length)} will be removed: ${list}.`;
}

/** What a replace would discard, or '' when it discards nothing. */
export function describeLosses(plan: ImportPlan, unreadableRecordCount: number): string {
  return [
    plan.removedBatches.length > 0 && describeRemoval(plan),
    plan.revertedCount > 0 &&
      `${formatBatchCount(plan.revertedCount)} will lose the changes made since this backup.`,
    unreadableRecordCount > 0 &&
      `${formatCount(unreadableRecordCount, 'unreadable batch', 'unreadable batches')} will be removed.`,
  ]
    .filter(Boolean)
    .join(' ');
}

/** 'Added 2 batches, updated 1, removed 3.' */
export function describeOutcome(plan: ImportPlan): string {
  const changes = Object.entries({
    added: plan.addedCount,
    updated: plan.updatedCount,
    skipped: plan.skippedCount,
    removed: plan.removedBatches.length,
  })
    .filter(([, count]) => count > 0)
    .map(([verb, count], index) => `${verb} ${index === 0 ? formatBatchCount(count) : count}`);
  return changes.length > 0 ? `${capitalize(changes.join(', '))}.` : 'The file had no batches.';
}
