import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE } from '@/theme/theme';
import { useTheme } from '@/theme/use-theme';

import { Touchable } from './touchable';

const CHECK_CIRCLE_SIZE = 26;

interface CheckCircleProps {
  label: string;
  isChecked: boolean;
  color: string;
  /** Without it the circle is decorative. */
  onPress?: () => void;
}

/** The checkbox of a milestone. */
export function CheckCircle({ label, isChecked, color, onPress }: CheckCircleProps): ReactNode {
  const { surface } = useTheme().colors;
  const circle = (
    <View
      style={[styles.circle, { borderColor: color, backgroundColor: isChecked ? color : surface }]}
    >
      {isChecked ? <Check size={15} strokeWidth={3} color={surface} /> : null}
    </View>
  );
  if (!onPress) return <View style={styles.target}>{circle}</View>;
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      onPress={() => onPress()}
      style={styles.target}
    >
      {circle}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  circle: {
    width: CHECK_CIRCLE_SIZE,
    height: CHECK_CIRCLE_SIZE,
    borderRadius: CHECK_CIRCLE_SIZE / 2,
    borderWidth: 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
