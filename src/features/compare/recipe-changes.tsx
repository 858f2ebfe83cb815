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
  missing: 'Add a recipe to both batches to see what changed.',
  tooDifferent: 'These recipes have too many changes to list. Open each batch to read its recipe.',
};

const LINE_APPEARANCES = {
  added: { sign: '+', color: 'success', spokenPrefix: 'Added' },
  removed: { sign: '−', color: 'danger', spokenPrefix: 'Removed' },
} as const;

/** Compares each later batch's recipe with that of the first. */
export function RecipeChanges({ batches }: { batches: readonly Batch[] }): ReactNode {
  const [firstBatch, ...laterBatches] = batches;
  if (!firstBatch) return null;
  return (
    <Section title="Recipe changes">
      {laterBatches.map((batch, index) => (
        <Card key={batch.id} style={styles.card}>
          <Text variant="secondary" color="textMuted" isBold>
            {`From ${getMarkerLetter(0)} to ${getMarkerLetter(index + 1)}`}
          </Text>
          <ChangedLines oldRecipe={firstBatch.recipe} newRecipe={batch.recipe} />
        </Card>
      ))}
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
