import { Children, Fragment, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { radius, spacing } from '@/theme/theme';
import { createThemedStyles } from '@/theme/use-theme';

/** A padded surface that spaces its children. */
export function Card({ style, ...viewProps }: ViewProps): ReactNode {
  const styles = useStyles();
  return <View style={[styles.card, styles.padded, style]} {...viewProps} />;
}

/** A surface for rows, with a divider between each child and the next. */
export function RowCard({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.card, styles.rows]}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={typeof child === 'object' && 'key' in child ? child.key : index}>
          {index > 0 ? <Divider /> : null}
          {child}
        </Fragment>
      ))}
    </View>
  );
}

export function Divider(): ReactNode {
  return <View style={useStyles().divider} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderWidth: 1,
    borderRadius: radius.card,
  },
  padded: { padding: 14, gap: spacing.md },
  rows: { paddingHorizontal: 14, paddingVertical: 2 },
  divider: { height: 1, backgroundColor: colors.border },
}));
