import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Chip } from '@/components/chip';
import { Text } from '@/components/text';
import { spacing } from '@/theme/theme';

import type { PreviewTab } from './preview-items';
import { formatInteger } from '@/domain/format-figures';

interface PreviewTabsProps {
  tabs: readonly PreviewTab[];
  selectedTab: PreviewTab;
  onSelect: (tab: PreviewTab) => void;
}

function getTabLabel({ label, count }: PreviewTab): string {
  return count === undefined ? label : `${label} ${formatInteger(count)}`;
}

/** A single tab is displayed as a heading. */
export function PreviewTabs({ tabs, selectedTab, onSelect }: PreviewTabsProps): ReactNode {
  return (
    <View>
      {tabs.length === 1 ? (
        <Text variant="title" role="heading" style={styles.text}>
          {getTabLabel(selectedTab)}
        </Text>
      ) : (
        <ScrollView horizontal showsHorizontalScrollIndicator={false} style={styles.scrollView}>
          <View role="radiogroup" aria-label="Show" style={styles.chips}>
            {tabs.map((tab) => (
              <Chip
                key={tab.label}
                role="radio"
                label={getTabLabel(tab)}
                isSelected={tab === selectedTab}
                onPress={() => onSelect(tab)}
              />
            ))}
          </View>
        </ScrollView>
      )}
      {selectedTab.caption ? (
        <Text variant="secondary" color="textMuted" style={styles.text}>
          {selectedTab.caption}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  scrollView: { marginHorizontal: -spacing.lg },
  chips: { flexDirection: 'row', gap: 6, paddingHorizontal: spacing.lg },
  text: { paddingVertical: spacing.xs },
});
