import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/text';
import { formatGravity, formatTemperature } from '@/domain/format-figures';
import type { CorrectedReading } from '@/domain/gravity-curve';
import { useDateFormatter, useSettings } from '@/store/hooks';

interface LatestGravityProps {
  latestReading: CorrectedReading;
  og: number | null;
}

export function LatestGravity({ latestReading, og }: LatestGravityProps): ReactNode {
  const { gravityUnit, units } = useSettings();
  const { formatRelativeDay } = useDateFormatter();
  const { temperatureCelsius, instrument } = latestReading.reading;
  const gravityText = formatGravity(latestReading.gravity, gravityUnit);
  const details = [
    formatRelativeDay(latestReading.date),
    temperatureCelsius !== null && formatTemperature(temperatureCelsius, units),
    instrument === 'refractometer' && 'estimated',
  ].filter(Boolean);

  return (
    <View style={styles.line}>
      <View
        accessible
        role="group"
        aria-label={['Latest gravity', gravityText, ...details].join(', ')}
        style={[styles.line, styles.reading]}
      >
        <Text variant="metric">{gravityText}</Text>
        <Text variant="secondary" color="textMuted">
          {details.join(' · ')}
        </Text>
      </View>
      {og === null ? null : (
        <Text variant="secondary" color="textMuted">
          OG {formatGravity(og, gravityUnit)}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 6 },
  reading: { flexGrow: 1, flexShrink: 1 },
});
