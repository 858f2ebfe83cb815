import type { ReactNode } from 'react';

import { Card } from '@/components/card';
import { openSheet } from '@/components/navigation';
import { Section } from '@/components/section';
import { Text } from '@/components/text';
import type { Batch } from '@/domain/batch';
import { getEffectiveStatus, isActiveStatus } from '@/domain/status';
import { useToday } from '@/store/hooks';

import { FermentationCard } from './fermentation-card';

/** Without readings, only an active batch has this section. */
export function FermentationSection({ batch }: { batch: Batch }): ReactNode {
  const status = getEffectiveStatus(batch, useToday());
  const hasReadings = batch.readings.length > 0;
  if (!hasReadings && !isActiveStatus(status)) return null;
  return (
    <Section
      title="Fermentation"
      action={{ label: 'Add reading', onPress: () => openSheet('reading', { batchId: batch.id }) }}
    >
      {hasReadings ? (
        <FermentationCard batch={batch} />
      ) : (
        <Card>
          <Text variant="secondary" color="textMuted">
            Got a hydrometer? A few readings will show when it has finished.
          </Text>
        </Card>
      )}
    </Section>
  );
}
