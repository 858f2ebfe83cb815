import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { DotKind } from '@/domain/calendar-events';
import { createThemedStyles } from '@/theme/use-theme';

export const DOT_SIZE = 7;

export function EventDot({ kind }: { kind: DotKind }): ReactNode {
  const styles = useStyles();
  return <View testID={`${kind}-dot`} style={[styles.dot, styles[kind]]} />;
}

const useStyles = createThemedStyles(({ colors: { event } }) => ({
  dot: { width: DOT_SIZE, height: DOT_SIZE, borderRadius: DOT_SIZE / 2 },
  brew: { backgroundColor: event.brew },
  // A square, because amber and green look alike with red-green colour blindness.
  bottling: { backgroundColor: event.bottling, borderRadius: 1.5 },
  milestone: { backgroundColor: event.milestone },
  planned: { borderColor: event.brew, borderWidth: 1.5 },
}));
