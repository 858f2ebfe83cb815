import type { ReactNode } from 'react';

import { openSheet } from '@/components/navigation';
import { Section } from '@/components/section';
import type { Batch } from '@/domain/batch';
import { sortCompetitionEntries } from '@/domain/competition-entries';

import { CompetitionCard } from './competition-card';

/** Hidden until the batch has an entry. The first one is added from the More menu. */
export function CompetitionsSection({ batch }: { batch: Batch }): ReactNode {
  if (batch.competitionEntries.length === 0) return null;
  return (
    <Section
      title="Competitions"
      action={{
        label: 'Add entry',
        onPress: () => openSheet('competition-entry', { batchId: batch.id }),
      }}
    >
      {sortCompetitionEntries(batch.competitionEntries).map((entry) => (
        <CompetitionCard key={entry.id} batchId={batch.id} entry={entry} />
      ))}
    </Section>
  );
}
