import { parseISO } from 'date-fns/parseISO';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/card';
import { openSheet } from '@/components/navigation';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { formatGravity, formatTemperature } from '@/domain/format-figures';
import type { CorrectedReading } from '@/domain/gravity-curve';
import { useDateFormatter, useSettings } from '@/store/hooks';
import { spacing } from '@/theme/theme';
import { useTheme } from '@/theme/use-theme';

import { formatRawValue } from './reading-text';

interface ReadingRowProps {
  batchId: string;
  correctedReading: CorrectedReading;
}

export function ReadingRow({ batchId, correctedReading }: ReadingRowProps): ReactNode {
  const { reading, date, day, gravity } = correctedReading;
  const settings = useSettings();
  const { colors } = useTheme();
  const { formatDay, formatTime } = useDateFormatter();

  const rawValue = formatRawValue(reading, settings);
  const value = gravity === null ? rawValue : formatGravity(gravity, settings.gravityUnit);
  const time = `${formatDay(date)}, ${formatTime(parseISO(reading.takenAt))}`;
  const { temperatureCelsius, note } = reading;
  const details = [
    `Day ${Math.floor(day)}`,
    temperatureCelsius !== null && formatTemperature(temperatureCelsius, settings.units),
    gravity === null ? 'needs an original gravity' : rawValue && `read as ${rawValue}`,
  ].filter(Boolean);

  return (
    <Touchable
      aria-label={[value, time, ...details].join(', ')}
      accessibilityHint={note}
      onPress={() => openSheet('reading', { batchId, readingId: reading.id })}
      style={styles.target}
    >
      <Card style={styles.card}>
        <View style={styles.text}>
          <View style={styles.headline}>
            <Text variant="title">{value}</Text>
            <Text variant="secondary" color="textMuted">
              {time}
            </Text>
          </View>
          <Text variant="caption" color="textMuted">
            {details.join(' · ')}
          </Text>
          {note ? (
            <Text variant="secondary" numberOfLines={2}>
              {note}
            </Text>
          ) : null}
        </View>
        <ChevronRight size={18} color={colors.textMuted} />
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { marginBottom: spacing.sm },
  card: { flexDirection: 'row', alignItems: 'center', paddingVertical: 10 },
  text: { flex: 1, gap: 2 },
  headline: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
});
