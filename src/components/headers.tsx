import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE, spacing } from '@/theme/theme';

import { ButtonFontScaleLimit } from './button';
import { IconButton } from './icon-button';
import { goBack } from './navigation';
import { Text } from './text';

/** The large title of a tab. `children` are its actions. */
export function TabHeader({ title, children }: { title: string; children?: ReactNode }): ReactNode {
  return (
    <View style={[styles.bar, styles.tabBar]}>
      <Text variant="largeTitle" role="heading" style={styles.largeTitle}>
        {title}
      </Text>
      {children}
    </View>
  );
}

interface TopBarProps {
  title?: string;
  /** Defaults to a Back button. */
  leading?: ReactNode;
  trailing?: ReactNode;
}

const MIN_ACTIONS_WIDTH = 56;
const MAX_FONT_SCALE = 1.3;

/** The bar of a pushed screen or a sheet. The title is centred on the screen where it fits. */
export function TopBar({
  title,
  leading = <IconButton icon={ChevronLeft} label="Back" onPress={goBack} />,
  trailing,
}: TopBarProps): ReactNode {
  const [leadingWidth, setLeadingWidth] = useState(MIN_ACTIONS_WIDTH);
  const [trailingWidth, setTrailingWidth] = useState(MIN_ACTIONS_WIDTH);
  return (
    <ButtonFontScaleLimit value={MAX_FONT_SCALE}>
      <View style={styles.bar}>
        <View
          style={styles.actions}
          onLayout={(event) => setLeadingWidth(event.nativeEvent.layout.width)}
        >
          {leading}
        </View>
        <View style={[styles.middle, leadingWidth > trailingWidth && styles.reversed]}>
          {/* Pads the narrower side, using only the space that the title leaves. */}
          <View style={[styles.spacer, { maxWidth: Math.abs(leadingWidth - trailingWidth) }]} />
          {title ? (
            <Text
              variant="title"
              role="heading"
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_FONT_SCALE}
              style={styles.title}
            >
              {title}
            </Text>
          ) : null}
        </View>
        <View
          style={[styles.actions, styles.trailingActions]}
          onLayout={(event) => setTrailingWidth(event.nativeEvent.layout.width)}
        >
          {trailing}
        </View>
      </View>
    </ButtonFontScaleLimit>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: MIN_TOUCH_SIZE + spacing.lg,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  tabBar: { flexWrap: 'wrap' },
  largeTitle: { flexGrow: 1 },
  actions: {
    minWidth: MIN_ACTIONS_WIDTH,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  trailingActions: { justifyContent: 'flex-end' },
  middle: { flex: 1, flexDirection: 'row', justifyContent: 'center' },
  reversed: { flexDirection: 'row-reverse' },
  spacer: { flexGrow: 1 },
  title: { flexShrink: 1 },
});
