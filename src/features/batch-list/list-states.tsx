import { router } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/button';
import { EmptyState } from '@/components/empty-state';
import { GlassIllustration } from '@/components/glass-illustration';
import { Notice } from '@/components/notice';
import { useAction } from '@/components/use-action';
import { formatBatchCount } from '@/domain/format-figures';
import { useStore, useStoreState } from '@/store/hooks';
import { shareUnreadableRecords } from '@/store/raw-export';
import { spacing } from '@/theme/theme';

export function EmptyLog(): ReactNode {
  return (
    <EmptyState
      illustration={<GlassIllustration />}
      title="No batches yet"
      message="Add what you know. We’ll work out the ABV and remind you when to bottle."
    >
      <Button
        label="Log your first brew"
        onPress={() => router.navigate('/batches/new?guided=1')}
      />
      <Button
        variant="link"
        label="Import or restore a log"
        onPress={() => router.navigate('/import')}
      />
    </EmptyState>
  );
}

export function NoMatches({ onClear }: { onClear: () => void }): ReactNode {
  return (
    <EmptyState icon={SearchX} title="No batches match" message="Try fewer words or filters.">
      <Button variant="secondary" label="Clear filters" onPress={onClear} />
    </EmptyState>
  );
}

export function UnreadableRecordsNotice(): ReactNode {
  const store = useStore();
  const runAction = useAction();
  const recordCount = useStoreState((state) => state.unreadableRecords.length);
  if (recordCount === 0) return null;
  return (
    <View style={styles.notice}>
      <Notice
        tone="warning"
        title={`${formatBatchCount(recordCount)} couldn’t be read`}
        action={{
          label: 'Export the damaged data',
          onPress: () => runAction(() => shareUnreadableRecords(store), 'Couldn’t export the data'),
        }}
      >
        The damaged data is still on your phone. Merging an earlier backup can repair it.
      </Notice>
    </View>
  );
}

const styles = StyleSheet.create({ notice: { marginBottom: spacing.md } });
