import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Chip } from '@/components/chip';
import { createQueryMatcher, foldText, getNameKey } from '@/domain/text';
import { spacing } from '@/theme/theme';

const MAX_SUGGESTION_COUNT = 8;

interface SuggestionsProps {
  /** Most used first. */
  names: readonly string[];
  query: string;
  excludedNames: readonly string[];
  onSelect: (name: string) => void;
}

/** One line of completions, short enough to stay visible above the keyboard. */
export function Suggestions({
  names,
  query,
  excludedNames,
  onSelect,
}: SuggestionsProps): ReactNode {
  const matchesQuery = createQueryMatcher(query);
  const excludedKeys = excludedNames.map(getNameKey);
  const matches = names
    .filter((name) => matchesQuery(foldText(name)) && !excludedKeys.includes(getNameKey(name)))
    .slice(0, MAX_SUGGESTION_COUNT);
  if (matches.length === 0) return null;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="always"
      style={styles.line}
      contentContainerStyle={styles.content}
    >
      {matches.map((name) => (
        <Chip
          key={name}
          label={name}
          accessibilityLabel={`Use ${name}`}
          onPress={() => onSelect(name)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  line: { marginHorizontal: -spacing.lg },
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
