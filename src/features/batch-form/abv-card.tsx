import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { BeerGlass } from '@/components/beer-glass';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { NumberField } from '@/components/form/text-field';
import { Text } from '@/components/text';
import { isGravityPairValid } from '@/domain/batch';
import { calculateFigures } from '@/domain/batch-figures';
import { getValueOrNull } from '@/domain/field-parsers';
import { formatAbv, formatPercent } from '@/domain/format-figures';
import { getDisplaySrm } from '@/domain/styles';
import { spacing } from '@/theme/theme';

import { useBatchForm } from './batch-form-context';
import { parseNumber } from './parse-batch-form';

function Figure({ label, value }: { label: string; value: string }): ReactNode {
  return (
    <View accessible role="group" aria-label={`${label}, ${value}`} style={styles.figure}>
      <Text variant="largeTitle" numberOfLines={1} adjustsFontSizeToFit>
        {value}
      </Text>
      <Text variant="secondary" color="textMuted">
        {label}
      </Text>
    </View>
  );
}

/** ABV and attenuation, recalculated on every keystroke. */
export function AbvCard(): ReactNode {
  const { form, parseContext } = useBatchForm();
  const { control } = form;
  const [ogText, fgText, abvText, colorText, isAbvManual, style] = useWatch({
    control,
    name: ['og', 'fg', 'abvManual', 'colorSrm', 'isAbvManual', 'style'],
  });
  const og = getValueOrNull(parseNumber('og', ogText, parseContext));
  const fg = getValueOrNull(parseNumber('fg', fgText, parseContext));
  const colorSrm = getValueOrNull(parseNumber('colorSrm', colorText, parseContext));
  const abvManual = isAbvManual
    ? getValueOrNull(parseNumber('abvManual', abvText, parseContext))
    : null;
  const { abv, attenuation } = calculateFigures({
    og,
    fg: isGravityPairValid(og, fg) ? fg : null,
    abvManual,
    expectedAttenuation: null,
    readings: [],
    tastingNotes: [],
  });

  return (
    <Card style={styles.card}>
      <View style={styles.figures}>
        <BeerGlass colorSrm={getDisplaySrm({ colorSrm, style })} height={66} />
        <Figure label={abvManual === null ? 'ABV' : 'ABV (manual)'} value={formatAbv(abv)} />
        <Figure label="Attenuation" value={formatPercent(attenuation)} />
      </View>
      {isAbvManual ? (
        <View style={styles.manualField}>
          <NumberField control={control} name="abvManual" label="Your own ABV" suffix="%" />
        </View>
      ) : null}
      <Button
        variant="link"
        isCompact
        label={isAbvManual ? 'Use the calculated ABV' : 'Enter my own ABV'}
        onPress={() => form.setValue('isAbvManual', !isAbvManual, { shouldDirty: true })}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingBottom: 0 },
  figures: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg, paddingLeft: spacing.xs },
  figure: { flex: 1 },
  manualField: { paddingTop: spacing.md },
});
