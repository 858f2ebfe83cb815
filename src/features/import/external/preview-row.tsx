import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { BeerGlass } from '@/components/beer-glass';
import { StatusChip } from '@/components/status-chip';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { calculateFigures } from '@/domain/batch-figures';
import { formatAbv, formatGravity, formatVolume } from '@/domain/format-figures';
import { getDisplaySrm } from '@/domain/styles';
import { joinParts } from '@/formats/external/clean-text';
import { formatFigures } from '@/formats/external/recipe-text';
import { BATCH_FIELD_LABELS } from '@/formats/spreadsheet/batch-fields';
import { useDateFormatter, useSettings } from '@/store/hooks';
import { radius, spacing } from '@/theme/theme';
import { createThemedStyles, useTheme } from '@/theme/use-theme';

import type { PreviewItem } from './preview-items';

type ItemOf<Kind extends PreviewItem['kind']> = Extract<PreviewItem, { kind: Kind }>;

function BatchRow({ batch, isInLog }: ItemOf<'batch'>): ReactNode {
  const styles = useStyles();
  const { formatDate } = useDateFormatter();
  const settings = useSettings();
  const { gravityUnit, units } = settings;
  const { og, fg, brewDate } = batch;
  const { abv } = calculateFigures(batch);
  const gravities =
    og !== null && fg !== null
      ? `${formatGravity(og, gravityUnit)} → ${formatGravity(fg, gravityUnit)}`
      : formatFigures({ og, fg, abv: null }, settings);
  const description = joinParts(
    [batch.style, brewDate && formatDate(brewDate, 'shortWithYear')],
    ' · ',
  );
  const figures = [
    formatVolume(batch.batchSize, batch.sizeUnit, units),
    gravities,
    abv !== null && formatAbv(abv),
  ];
  return (
    <View accessible style={styles.row}>
      <BeerGlass colorSrm={getDisplaySrm(batch)} height={40} isEmpty={batch.status === 'planned'} />
      <View style={styles.text}>
        <View style={styles.titleLine}>
          <Text variant="cardTitle" color={isInLog ? 'textMuted' : 'text'} style={styles.title}>
            {batch.name}
          </Text>
          {isInLog ? (
            <Text variant="caption" color="textMuted" isBold>
              Already in your log
            </Text>
          ) : (
            <StatusChip status={batch.status} />
          )}
        </View>
        {description ? (
          <Text variant="secondary" color="textMuted" numberOfLines={2}>
            {description}
          </Text>
        ) : null}
        <Text variant="secondary" color="textMuted">
          {joinParts(figures, ' · ')}
        </Text>
      </View>
    </View>
  );
}

function ColumnRow({ column, field, onPress }: ItemOf<'column'>): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const color = field === 'observations' || field === 'ignored' ? 'textMuted' : 'accent';
  const samples = column.sampleValues.join(' · ') || 'Empty';
  return (
    <Touchable
      aria-label={`${column.header}, ${BATCH_FIELD_LABELS[field]}, ${samples}`}
      onPress={() => onPress()}
      style={styles.row}
    >
      <View style={styles.text}>
        <View style={styles.titleLine}>
          <Text isBold style={styles.title}>
            {column.header}
          </Text>
          <View style={styles.field}>
            <Text variant="secondary" color={color} isBold style={styles.title}>
              {BATCH_FIELD_LABELS[field]}
            </Text>
            <ChevronDown size={16} color={colors[color]} />
          </View>
        </View>
        <Text variant="secondary" color="textMuted" numberOfLines={1}>
          {samples}
        </Text>
      </View>
    </Touchable>
  );
}

function TextRow({ title, detail }: ItemOf<'text'>): ReactNode {
  const styles = useStyles();
  return (
    <View accessible style={styles.row}>
      <View style={styles.text}>
        <Text>{title}</Text>
        <Text variant="secondary" color="textMuted">
          {detail}
        </Text>
      </View>
    </View>
  );
}

interface PreviewRowProps {
  item: PreviewItem;
  isFirst: boolean;
  isLast: boolean;
}

/** Consecutive rows form one card. */
export function PreviewRow({ item, isFirst, isLast }: PreviewRowProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.segment, isFirst && styles.first, isLast && styles.last]}>
      {item.kind === 'batch' ? <BatchRow {...item} /> : null}
      {item.kind === 'column' ? <ColumnRow {...item} /> : null}
      {item.kind === 'text' ? <TextRow {...item} /> : null}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  segment: {
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  first: { borderTopWidth: 1, borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  last: { borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: 14,
    paddingVertical: 10,
  },
  text: { flex: 1, gap: 1 },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  title: { flexShrink: 1 },
  field: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: 2 },
}));
