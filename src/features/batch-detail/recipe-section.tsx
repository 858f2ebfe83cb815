import { type ReactNode, useState } from 'react';

import { Button } from '@/components/button';
import { Card, Divider } from '@/components/card';
import { Section } from '@/components/section';
import { Text } from '@/components/text';
import type { Batch } from '@/domain/batch';
import { formatPercent } from '@/domain/format-figures';

import { openBatchEditor } from './detail-actions';

/** Laying out the 50,000 characters that a field allows would stall the screen. */
const PREVIEW_LENGTH = 1500;

function LongText({ text }: { text: string }): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  if (isExpanded || text.length <= PREVIEW_LENGTH) return <Text selectable>{text}</Text>;
  return (
    <>
      <Text>{text.slice(0, PREVIEW_LENGTH).replace(/\s+\S*$/, '')}…</Text>
      <Button variant="link" label="Show all" onPress={() => setIsExpanded(true)} />
    </>
  );
}

export function RecipeSection({ batch }: { batch: Batch }): ReactNode {
  const { recipe, yeast, expectedAttenuation, observations } = batch;
  const attenuationText =
    expectedAttenuation !== null && `${formatPercent(expectedAttenuation)} expected attenuation`;
  const yeastText = [yeast, attenuationText].filter(Boolean).join(' · ');
  const addRecipeAction = { label: 'Add recipe', onPress: () => openBatchEditor(batch.id) };
  return (
    <>
      <Section title="Recipe" action={recipe === '' ? addRecipeAction : undefined}>
        <Card>
          {recipe === '' ? (
            <Text variant="secondary" color="textMuted">
              Write down what went in, so you can brew it again.
            </Text>
          ) : (
            <LongText text={recipe} />
          )}
          {yeastText === '' ? null : (
            <>
              <Divider />
              <Text variant="secondary">
                <Text variant="secondary" color="textMuted">
                  Yeast
                </Text>
                {'  '}
                {yeastText}
              </Text>
            </>
          )}
        </Card>
      </Section>
      {observations === '' ? null : (
        <Section title="Observations">
          <Card>
            <LongText text={observations} />
          </Card>
        </Section>
      )}
    </>
  );
}
