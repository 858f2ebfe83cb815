import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card, Divider } from '@/components/card';
import { Notice } from '@/components/notice';
import { Row } from '@/components/row';
import type { Batch } from '@/domain/batch';
import { getBrewDayGravity } from '@/domain/brew-day-gravity';
import { canOfferFinalGravity } from '@/domain/fermentation';
import { formatCount, formatGravity } from '@/domain/format-figures';
import { getCorrectedReadings } from '@/domain/gravity-curve';
import { isAwaitingPackaging } from '@/domain/readiness';
import { updateBatch } from '@/store/batch-actions';
import { useSettings, useStore } from '@/store/hooks';
import { setFgFromReading } from '@/store/reading-actions';

import { openBatchEditor } from '../detail-actions';
import { FermentationChart } from './fermentation-chart';
import { GravityButton } from './gravity-button';
import { LatestGravity } from './latest-gravity';
import { ReadinessNotice } from './readiness-notice';

export function FermentationCard({ batch }: { batch: Batch }): ReactNode {
  const store = useStore();
  const { gravityUnit } = useSettings();
  const offeredOg = batch.og === null ? getBrewDayGravity(batch) : null;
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
          {canOfferFinalGravity(batch) && latestReading.date !== batch.brewDate ? (
            <GravityButton
              label="Use as final gravity"
              savedMessage="Final gravity saved"
              save={() => setFgFromReading(store, batch.id, latestReading.reading)}
            />
          ) : null}
        </>
      ) : null}
      {offeredOg === null ? null : (
        <GravityButton
          label={`Use ${formatGravity(offeredOg, gravityUnit)} as original gravity`}
          savedMessage="Original gravity saved"
          save={() => updateBatch(store, batch.id, (current) => ({ ...current, og: offeredOg }))}
        />
      )}
      {needsOg && offeredOg === null ? (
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
