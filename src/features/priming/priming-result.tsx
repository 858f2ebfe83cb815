import { type ReactNode, useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/card';
import type { ParsedForm } from '@/components/form/use-parsed-form';
import { Notice } from '@/components/notice';
import { Text } from '@/components/text';
import { MISSING_VALUE } from '@/domain/format-figures';
import { MAX_ORDINARY_BOTTLE_CO2_VOLUMES } from '@/domain/priming';
import { useSettings } from '@/store/hooks';
import { spacing } from '@/theme/theme';

import {
  describePriming,
  parsePriming,
  type PrimingFields,
  type PrimingValues,
} from './priming-values';

interface PrimingResultProps {
  form: ParsedForm<PrimingValues, PrimingFields>;
}

export function PrimingResult({ form }: PrimingResultProps): ReactNode {
  const { control, trigger } = form;
  const { units } = useSettings();
  const values = useWatch({ control, compute: (currentValues: PrimingValues) => currentValues });
  // There is no Save to reveal errors, so each change validates the fields.
  useEffect(() => void trigger(), [trigger, values]);

  const result = parsePriming(values, units);
  const { amount, sentence } = result.isValid
    ? describePriming(result.value, units)
    : { amount: MISSING_VALUE, sentence: 'Check the figures below to see how much sugar to add.' };
  const isOverBottleLimit =
    result.isValid && result.value.targetCo2Volumes > MAX_ORDINARY_BOTTLE_CO2_VOLUMES;

  return (
    <Card aria-live="polite">
      <View style={styles.answer}>
        <Text variant="largeTitle" color="accent" isCentered>
          {amount}
        </Text>
        <Text isCentered>{sentence}</Text>
      </View>
      {isOverBottleLimit ? (
        <Notice tone="error" title="Ordinary bottles may fail above 3.0 volumes">
          Use heavy Belgian or champagne bottles, or aim lower.
        </Notice>
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({ answer: { gap: spacing.xs, padding: spacing.xs } });
