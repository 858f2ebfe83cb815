import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useDeferredValue } from 'react';

import { BatchRoute } from '@/components/batch-route';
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

function BatchDetail({ batch }: { batch: Batch }): ReactNode {
  const status = getEffectiveStatus(batch, useToday());
  // The lower sections render in a second pass, so that the transition starts at once.
  const isFirstPassDone = useDeferredValue(true, false);
  return (
    <DetailLayout
      title={batch.name}
      actions={<DetailActions batch={batch} />}
      header={<DetailHeader batch={batch} status={status} />}
    >
      <KeyFigures batch={batch} />
      <FermentationSection batch={batch} />
      <StatusActions batch={batch} status={status} />
      {isFirstPassDone ? (
        <>
          <TimelineSection batch={batch} status={status} />
          <TastingNotesSection batch={batch} />
          <CompetitionsSection batch={batch} />
          <StyleSection batch={batch} />
          <RecipeSection batch={batch} />
        </>
      ) : null}
    </DetailLayout>
  );
}

export function BatchDetailScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <BatchRoute batchId={id}>{(batch) => <BatchDetail batch={batch} />}</BatchRoute>;
}
