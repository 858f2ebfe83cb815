import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/button';
import { Card, Divider } from '@/components/card';
import { Notice } from '@/components/notice';
import { Row } from '@/components/row';
import { useAction } from '@/components/use-action';
import type { Batch, Reading } from '@/domain/batch';
import { canOfferFinalGravity } from '@/domain/fermentation';
import { formatCount } from '@/domain/format-figures';
import { getCorrectedReadings } from '@/domain/gravity-curve';
import { isAwaitingPackaging } from '@/domain/readiness';
import { useStore } from '@/store/hooks';
import { setFgFromReading } from '@/store/reading-actions';

import { openBatchEditor } from '../detail-actions';
import { FermentationChart } from './fermentation-chart';
import { LatestGravity } from './latest-gravity';
import { ReadinessNotice } from './readiness-notice';

function FinalGravityButton({
  batchId,
  reading,
}: {
  batchId: string;
  reading: Reading;
}): ReactNode {
  const store = useStore();
  const runAction = useAction();

  async function saveFinalGravity(): Promise<void> {
    await setFgFromReading(store, batchId, reading);
    store.services.haptics.play('success');
    store.services.toasts.showSuccess('Final gravity saved');
  }

  return (
    <Button
      variant="secondary"
      isCompact
      label="Use as final gravity"
      onPress={() => runAction(saveFinalGravity, 'Couldn’t set the final gravity')}
    />
  );
}

export function FermentationCard({ batch }: { batch: Batch }): ReactNode {
  const latestReading = getCorrectedReadings(batch).findLast(({ gravity }) => gravity !== null);
  const needsOg =
    batch.og === null && batch.readings.some(({ instrument }) => instrument === 'refractometer');
  const openReadings = (): void =>
    router.navigate({ pathname: '/batches/[id]/readings', params: { id: batch.id } });

  return (
    <Card style={styles.card}>
      {latestReading ? (
        <>
          <LatestGravity latestReading={latestReading} og={batch.og} />
          <FermentationChart batch={batch} />
          {isAwaitingPackaging(batch) ? <ReadinessNotice batch={batch} /> : null}
          {canOfferFinalGravity(batch) ? (
            <FinalGravityButton batchId={batch.id} reading={latestReading.reading} />
          ) : null}
        </>
      ) : null}
      {needsOg ? (
        <Notice
          tone="warning"
          title="An original gravity is needed"
          action={{ label: 'Add original gravity', onPress: () => openBatchEditor(batch.id) }}
        >
          Without it, refractometer readings can’t be corrected for alcohol.
        </Notice>
      ) : null}
      <View>
        <Divider />
        <Row
          title={`Show ${formatCount(batch.readings.length, 'reading')}`}
          onPress={openReadings}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingBottom: 0 } });
