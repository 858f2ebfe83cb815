import { type ReactNode, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { Section } from '@/components/section';
import { Text } from '@/components/text';
import type { Batch } from '@/domain/batch';
import { type ChangedLine, diffRecipes } from '@/domain/comparison-recipes';
import { spacing } from '@/theme/theme';

import { getMarkerLetter } from './batch-marker';

const COLLAPSED_LINE_COUNT = 12;

const MESSAGES = {
  same: 'The recipes are the same.',
  tooDifferent: 'These recipes have too many changes to list. Open each batch to read its recipe.',
};

const LINE_APPEARANCES = {
  added: { sign: '+', color: 'success', spokenPrefix: 'Added' },
  removed: { sign: '−', color: 'danger', spokenPrefix: 'Removed' },
} as const;

/** Compares each recipe with the previous one, skipping a batch that has none. */
export function RecipeChanges({ batches }: { batches: readonly Batch[] }): ReactNode {
  const recipes = batches
    .map(({ id, recipe }, index) => ({ id, text: recipe, letter: getMarkerLetter(index) }))
    .filter(({ text }) => text.trim() !== '');
  return (
    <Section title="Recipe changes">
      {recipes.length < 2 ? (
        <Card>
          <Text color="textMuted">Add recipes to these batches to see what changed.</Text>
        </Card>
      ) : null}
      {recipes.map((recipe, index) => {
        const previousRecipe = recipes[index - 1];
        return previousRecipe ? (
          <Card key={recipe.id} style={styles.card}>
            <Text variant="secondary" color="textMuted" isBold>
              {`From ${previousRecipe.letter} to ${recipe.letter}`}
            </Text>
            <ChangedLines oldRecipe={previousRecipe.text} newRecipe={recipe.text} />
          </Card>
        ) : null;
      })}
    </Section>
  );
}

function ChangedLines({
  oldRecipe,
  newRecipe,
}: {
  oldRecipe: string;
  newRecipe: string;
}): ReactNode {
  const diff = useMemo(() => diffRecipes(oldRecipe, newRecipe), [oldRecipe, newRecipe]);
  const [isExpanded, setIsExpanded] = useState(false);
  if (diff.kind !== 'changed') return <Text color="textMuted">{MESSAGES[diff.kind]}</Text>;

  const visibleLines = isExpanded ? diff.lines : diff.lines.slice(0, COLLAPSED_LINE_COUNT);
  return (
    <>
      {visibleLines.map((line, index) => (
        <Line key={index} line={line} />
      ))}
      {visibleLines.length < diff.lines.length ? (
        <Button
          variant="link"
          label={`Show all ${diff.lines.length} changes`}
          onPress={() => setIsExpanded(true)}
        />
      ) : null}
    </>
  );
}

function Line({ line }: { line: ChangedLine }): ReactNode {
  const { sign, color, spokenPrefix } = LINE_APPEARANCES[line.kind];
  return (
    <View accessible role="group" aria-label={`${spokenPrefix}: ${line.text}`} style={styles.line}>
      <Text color={color}>{sign}</Text>
      <Text color={color} style={styles.text}>
        {line.text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs },
  line: { flexDirection: 'row', gap: spacing.sm },
  text: { flex: 1 },
});
