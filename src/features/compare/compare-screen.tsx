import { router } from 'expo-router';
import Columns2 from 'lucide-react-native/icons/columns-2';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/button';
import { EmptyState } from '@/components/empty-state';
import { TopBar } from '@/components/headers';
import { IconButton } from '@/components/icon-button';
import { Notice } from '@/components/notice';
import { Screen, ScreenScrollView } from '@/components/screen';
import { Sheet } from '@/components/sheet';
import { Text } from '@/components/text';
import type { Batch } from '@/domain/batch';
import { MAX_COMPARED_BATCH_COUNT } from '@/domain/comparison';
import { useBatches } from '@/store/hooks';
import { spacing } from '@/theme/theme';

import { CandidateList } from './candidate-list';
import { CurvesCard } from './curves-card';
import { FiguresTable } from './figures-table';
import { LatestNotes } from './latest-notes';
import { RecipeChanges } from './recipe-changes';
import { SelectedBatches } from './selected-batches';
import { useComparison } from './use-comparison';

export function CompareScreen(): ReactNode {
  const { batches, missingCount, addBatch, removeBatch } = useComparison();
  const totalBatchCount = useBatches().length;
  const isComplete = batches.length >= 2;

  const selection = (
    <>
      {missingCount > 0 ? (
        <Notice>
          {missingCount === 1
            ? 'One of the batches you chose no longer exists.'
            : 'Some of the batches you chose no longer exist.'}
        </Notice>
      ) : null}
      {batches.length > 0 ? <SelectedBatches batches={batches} onRemove={removeBatch} /> : null}
    </>
  );

  function renderContent(): ReactNode {
    if (isComplete) {
      return (
        <ScreenScrollView>
          {selection}
          <CurvesCard batches={batches} />
          <FiguresTable batches={batches} />
          <RecipeChanges batches={batches} />
          <LatestNotes batches={batches} />
        </ScreenScrollView>
      );
    }
    if (totalBatchCount < 2) return <TooFewBatches />;
    return (
      <View style={styles.chooser}>
        <CandidateList
          // Clears the search and the scroll position for the next choice.
          key={batches.length}
          selectedBatches={batches}
          onSelect={addBatch}
          header={
            <>
              {selection}
              <Text variant="title" role="heading">
                {batches.length === 0 ? 'Choose a batch' : 'Compare it with'}
              </Text>
            </>
          }
        />
      </View>
    );
  }

  const hasRoom = batches.length < Math.min(MAX_COMPARED_BATCH_COUNT, totalBatchCount);
  return (
    <Screen>
      <TopBar
        title="Compare"
        trailing={
          isComplete ? (
            <AddBatchButton selectedBatches={batches} isDisabled={!hasRoom} onSelect={addBatch} />
          ) : null
        }
      />
      {renderContent()}
    </Screen>
  );
}

interface AddBatchButtonProps {
  selectedBatches: readonly Batch[];
  isDisabled: boolean;
  onSelect: (batch: Batch) => void;
}

function AddBatchButton({ selectedBatches, isDisabled, onSelect }: AddBatchButtonProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <View>
      <IconButton
        icon={Plus}
        label="Add a batch"
        isDisabled={isDisabled}
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        title="Add a batch"
        isTall
        closeLabel="Close"
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
      >
        <CandidateList
          selectedBatches={selectedBatches}
          onSelect={(batch) => {
            setIsOpen(false);
            onSelect(batch);
          }}
        />
      </Sheet>
    </View>
  );
}

function TooFewBatches(): ReactNode {
  return (
    <ScreenScrollView>
      <EmptyState
        icon={Columns2}
        title="Nothing to compare yet"
        message="Once you have two batches, you can see them side by side."
      >
        <Button label="Log a batch" onPress={() => router.navigate('/batches/new')} />
      </EmptyState>
    </ScreenScrollView>
  );
}

const styles = StyleSheet.create({
  chooser: { flex: 1, paddingHorizontal: spacing.lg },
});
