import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { BatchRow } from '@/components/batch-row';
import { useContentInsets } from '@/components/screen';
import { SearchField } from '@/components/search-field';
import { SheetList } from '@/components/sheet-list';
import { Text } from '@/components/text';
import type { Batch } from '@/domain/batch';
import { searchBatches } from '@/domain/batch-query';
import { groupCandidates, type Relation } from '@/domain/comparison';
import { useBatches } from '@/store/hooks';
import { spacing } from '@/theme/theme';
import { useTheme } from '@/theme/use-theme';

const RELATION_TITLES: Record<Relation, string> = {
  original: 'The original',
  duplicate: 'Duplicates',
  sameStyle: 'Same style',
  other: 'Other batches',
};

interface CandidateListProps {
  selectedBatches: readonly Batch[];
  onSelect: (batch: Batch) => void;
  /** Scrolls with the list, above the search field. */
  header?: ReactNode;
}

/** The batches that can be added to a comparison, the most closely related first. */
export function CandidateList({
  selectedBatches,
  onSelect,
  header,
}: CandidateListProps): ReactNode {
  const { colors } = useTheme();
  const allBatches = useBatches();
  const { paddingBottom } = useContentInsets();
  const [query, setQuery] = useState('');
  const groups = useMemo(
    () => groupCandidates(allBatches, selectedBatches),
    [allBatches, selectedBatches],
  );
  const items = groups.flatMap(({ relation, batches }): (Relation | Batch)[] => {
    const matches = searchBatches(batches, query);
    return matches.length === 0 ? [] : [relation, ...matches];
  });

  return (
    <SheetList
      data={items}
      getItemType={(item) => typeof item}
      keyExtractor={(item) => (typeof item === 'string' ? item : `batch:${item.id}`)}
      renderItem={({ item }) =>
        typeof item === 'string' ? (
          <Text variant="secondary" color="textMuted" role="heading" isBold style={styles.title}>
            {RELATION_TITLES[item]}
          </Text>
        ) : (
          <BatchRow batch={item} actionLabel="Add" onPress={() => onSelect(item)}>
            <Plus size={21} color={colors.accent} />
          </BatchRow>
        )
      }
      ListHeaderComponent={
        <View style={styles.header}>
          {header}
          <SearchField label="Find a batch" value={query} onChange={setQuery} />
        </View>
      }
      ListEmptyComponent={
        <Text color="textMuted" isCentered style={styles.empty}>
          No batches match. Try another word.
        </Text>
      }
      contentContainerStyle={{ paddingBottom }}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingTop: spacing.xs },
  title: { paddingTop: spacing.lg, paddingBottom: spacing.xs },
  empty: { padding: spacing.xl },
});
