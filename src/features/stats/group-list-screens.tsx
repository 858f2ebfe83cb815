import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';

import { Divider } from '@/components/card';
import { EmptyState } from '@/components/empty-state';
import { TopBar } from '@/components/headers';
import { Screen, useContentInsets } from '@/components/screen';
import { describeStyleRatings, describeYeasts } from '@/domain/statistics/findings';
import type { StyleRating, YeastFigures } from '@/domain/statistics/group-figures';

import { GroupRow } from './group-row';
import { GroupSheetProvider } from './group-sheet';
import { formatSampleCount } from './ratings-card';
import { useStatistics } from './use-statistics';
import { formatYeastDetail } from './yeast-card';

interface GroupListScreenProps<Group> {
  title: string;
  groups: readonly Group[];
  formatDetail: (group: Group) => string;
  emptyMessage: string;
}

function GroupListScreen<Group extends StyleRating | YeastFigures>({
  title,
  groups,
  formatDetail,
  emptyMessage,
}: GroupListScreenProps<Group>): ReactNode {
  const contentInsets = useContentInsets();
  return (
    <Screen>
      <TopBar title={title} />
      <GroupSheetProvider>
        <FlashList
          data={groups}
          keyExtractor={(group) => group.name}
          renderItem={({ item }) => <GroupRow group={item} detail={formatDetail(item)} />}
          ItemSeparatorComponent={Divider}
          ListEmptyComponent={<EmptyState title="Nothing here yet" message={emptyMessage} />}
          contentContainerStyle={contentInsets}
        />
      </GroupSheetProvider>
    </Screen>
  );
}

export function StyleRatingsScreen(): ReactNode {
  return (
    <GroupListScreen
      title="Rating by style"
      groups={useStatistics().styleRatings}
      formatDetail={formatSampleCount}
      emptyMessage={describeStyleRatings([])}
    />
  );
}

export function YeastsScreen(): ReactNode {
  return (
    <GroupListScreen
      title="Yeast"
      groups={useStatistics().yeasts}
      formatDetail={formatYeastDetail}
      emptyMessage={describeYeasts([])}
    />
  );
}
