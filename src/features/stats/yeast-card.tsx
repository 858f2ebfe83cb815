import { router } from 'expo-router';
import { Fragment, type ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/button';
import { Divider } from '@/components/card';
import { formatBatchCount, formatPercent } from '@/domain/format-figures';
import { describeYeasts } from '@/domain/statistics/findings';
import type { YeastFigures } from '@/domain/statistics/group-figures';

import { ChartCard } from './chart-card';
import { GroupRow } from './group-row';

const MAX_ROW_COUNT = 5;

export function formatYeastDetail({ attenuation, batches }: YeastFigures): string {
  const batchCount = formatBatchCount(batches.length);
  return attenuation === null
    ? batchCount
    : `${formatPercent(attenuation)} attenuation · ${batchCount}`;
}

export function YeastCard({ yeasts }: { yeasts: readonly YeastFigures[] }): ReactNode {
  return (
    <ChartCard title="Yeast" finding={describeYeasts(yeasts)}>
      {yeasts.length > 0 ? (
        <View>
          {yeasts.slice(0, MAX_ROW_COUNT).map((yeast, index) => (
            <Fragment key={yeast.name}>
              {index > 0 ? <Divider /> : null}
              <GroupRow group={yeast} detail={formatYeastDetail(yeast)} />
            </Fragment>
          ))}
        </View>
      ) : null}
      {yeasts.length > MAX_ROW_COUNT ? (
        <Button
          variant="link"
          label={`Show all ${yeasts.length} yeasts`}
          onPress={() => router.navigate('/statistics/yeasts')}
        />
      ) : null}
    </ChartCard>
  );
}
