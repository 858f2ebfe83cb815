import { useLocalSearchParams } from 'expo-router';
import { memo, type ReactNode, useDeferredValue } from 'react';

import { BatchRoute } from '@/components/batch-route';
import { Deferred } from '@/components/deferred';
import type { Batch } from '@/domain/batch';
import { getEffectiveStatus } from '@/domain/status';
import { useToday } from '@/store/hooks';

import { CompetitionsSection } from './competitions/competitions-section';
import { DetailActions } from './detail-actions';
import { DetailHeader } from './detail-header';
import { DetailLayout } from './detail-layout';
import { FermentationSection } from './fermentation/fermentation-section';
import { KeyFigures } from './key-figures';
import { RecipeSection } from './recipe-section';
import { StatusActions } from './status-actions';
import { StyleSection } from './style-section';
import { TastingNotesSection } from './tasting-notes-section';
import { TimelineSection } from './timeline-section';

const BatchDetail = memo(function BatchDetail({ batch }: { batch: Batch }): ReactNode {
  const status = getEffectiveStatus(batch, useToday());
  return (
    <DetailLayout
      title={batch.name}
      actions={<DetailActions batch={batch} />}
      header={<DetailHeader batch={batch} status={status} />}
    >
      <KeyFigures batch={batch} />
      <Deferred>
        <FermentationSection batch={batch} />
        <StatusActions batch={batch} status={status} />
        <TimelineSection batch={batch} status={status} />
        <TastingNotesSection batch={batch} />
        <CompetitionsSection batch={batch} />
        <StyleSection batch={batch} />
        <RecipeSection batch={batch} />
      </Deferred>
    </DetailLayout>
  );
});

/** Renders an edit after the sheet that saved it has responded. */
function DeferredBatchDetail({ batch }: { batch: Batch }): ReactNode {
  return <BatchDetail batch={useDeferredValue(batch)} />;
}

export function BatchDetailScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <BatchRoute batchId={id}>{(batch) => <DeferredBatchDetail batch={batch} />}</BatchRoute>;
}
