import { router } from 'expo-router';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import { memo, type ReactNode } from 'react';

import { Button } from '@/components/button';
import { Deferred } from '@/components/deferred';
import { EmptyState } from '@/components/empty-state';
import { TabHeader } from '@/components/headers';
import { Screen, ScreenScrollView } from '@/components/screen';

import { ActivityCard } from './activity-card';
import { GroupSheetProvider } from './group-sheet';
import { RatingsCard } from './ratings-card';
import { StrengthCard } from './strength-card';
import { StylesCard } from './styles-card';
import { SummaryCard } from './summary-card';
import { useStatistics } from './use-statistics';
import { YeastCard } from './yeast-card';

function StatsCards(): ReactNode {
  const statistics = useStatistics();
  if (!statistics.hasEnoughData) {
    return (
      <EmptyState
        icon={ChartColumn}
        title="Log more batches to see statistics"
        message="Charts appear once two batches have an ABV, from OG and FG or typed in."
      >
        <Button label="Log a batch" onPress={() => router.navigate('/batches/new')} />
      </EmptyState>
    );
  }
  return (
    <>
      <SummaryCard summary={statistics.summary} />
      <StrengthCard bins={statistics.abvBins} />
      <StylesCard statistics={statistics} />
      <ActivityCard activity={statistics.activity} />
      <RatingsCard styleRatings={statistics.styleRatings} />
      <YeastCard yeasts={statistics.yeasts} />
    </>
  );
}

export const StatsScreen = memo(function StatsScreen(): ReactNode {
  return (
    <Screen>
      <TabHeader title="Stats" />
      <GroupSheetProvider>
        <ScreenScrollView>
          <Deferred>
            <StatsCards />
          </Deferred>
        </ScreenScrollView>
      </GroupSheetProvider>
    </Screen>
  );
});
