import { router, useFocusEffect } from 'expo-router';
import Columns2 from 'lucide-react-native/icons/columns-2';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useCallback } from 'react';
import { BackHandler } from 'react-native';

import { Button } from '@/components/button';
import { TabHeader, TopBar } from '@/components/headers';
import { IconButton } from '@/components/icon-button';
import { openComparison } from '@/components/open-comparison';
import { useStoreState } from '@/store/hooks';

import type { CardSelection } from './use-card-selection';

export function ListTitleBar({ selection }: { selection: CardSelection }): ReactNode {
  const { selectedIds, startSelecting, stopSelecting } = selection;
  const canCompare = useStoreState((state) => state.batches.length >= 2);

  useFocusEffect(
    useCallback(() => {
      if (selectedIds === null) return undefined;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        stopSelecting();
        return true;
      });
      return () => subscription.remove();
    }, [selectedIds, stopSelecting]),
  );

  if (selectedIds === null) {
    return (
      <TabHeader title="Batches">
        {canCompare ? (
          <IconButton icon={Columns2} label="Compare batches" onPress={startSelecting} />
        ) : null}
        <IconButton
          variant="primary"
          icon={Plus}
          label="New batch"
          onPress={() => router.navigate('/batches/new')}
        />
      </TabHeader>
    );
  }
  return (
    <TopBar
      title={selectedIds.length < 2 ? 'Choose 2 or 3' : `${selectedIds.length} selected`}
      leading={<Button variant="link" label="Cancel" onPress={stopSelecting} />}
      trailing={
        <Button
          isCompact
          label="Compare"
          isDisabled={selectedIds.length < 2}
          onPress={() => {
            stopSelecting();
            openComparison(selectedIds);
          }}
        />
      }
    />
  );
}
