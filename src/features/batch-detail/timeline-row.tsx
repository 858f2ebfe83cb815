import type { ReactNode } from 'react';
import { View } from 'react-native';

import { CheckCircle } from '@/components/check-circle';
import { getMilestoneColor } from '@/components/milestone-appearance';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import type { MilestoneKind } from '@/domain/batch';
import { MIN_TOUCH_SIZE, spacing } from '@/theme/theme';
import { createThemedStyles, useTheme } from '@/theme/use-theme';

const ROW_HEIGHT = 56;

interface TimelineRowProps {
  kind: MilestoneKind;
  label: string;
  dateText: string;
  timingText: string;
  isDone: boolean;
  isOverdue?: boolean;
  isFirst: boolean;
  isLast: boolean;
  onEdit: () => void;
  onToggle?: () => void;
  children?: ReactNode;
}

export function TimelineRow(props: TimelineRowProps): ReactNode {
  const { kind, label, dateText, timingText, isDone, isOverdue = false } = props;
  const styles = useStyles();
  const theme = useTheme();
  return (
    <View style={styles.row}>
      {props.isFirst ? null : <View style={[styles.connector, styles.upperConnector]} />}
      {props.isLast ? null : <View style={[styles.connector, styles.lowerConnector]} />}
      <View style={styles.marker}>
        <CheckCircle
          label={label}
          isChecked={isDone}
          color={getMilestoneColor(kind, theme)}
          onPress={props.onToggle}
        />
      </View>
      <View style={styles.body}>
        <Touchable
          aria-label={[`Edit ${label}`, dateText, timingText].filter(Boolean).join(', ')}
          onPress={() => props.onEdit()}
          style={styles.summary}
        >
          <View style={styles.text}>
            <Text isBold>{label}</Text>
            <Text variant="secondary" color="textMuted">
              {dateText}
            </Text>
          </View>
          <Text variant="secondary" color={isOverdue ? 'danger' : 'textMuted'} isBold={isOverdue}>
            {timingText}
          </Text>
        </Touchable>
        {props.children}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', gap: spacing.xs },
  connector: {
    position: 'absolute',
    left: MIN_TOUCH_SIZE / 2 - 1,
    width: 2,
    backgroundColor: colors.border,
  },
  upperConnector: { top: 0, height: ROW_HEIGHT / 2 },
  lowerConnector: { top: ROW_HEIGHT / 2, bottom: 0 },
  marker: { height: ROW_HEIGHT, justifyContent: 'center' },
  body: { flex: 1 },
  summary: {
    minHeight: ROW_HEIGHT,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: spacing.sm,
    paddingVertical: spacing.xs,
  },
  text: { flexGrow: 1, flexShrink: 1 },
}));
