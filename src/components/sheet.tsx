import { BottomSheet } from '@expo/ui/community/bottom-sheet';
import { type ReactNode, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { radius, spacing } from '@/theme/theme';
import { useTheme } from '@/theme/use-theme';

import { Button } from './button';
import { Text } from './text';

const TALL_SNAP_POINTS = ['88%'];

interface SheetProps {
  title: string;
  isOpen: boolean;
  onClose: () => void;
  /** Gives the sheet a fixed height, which a list needs. Otherwise it fits its content. */
  isTall?: boolean;
  closeLabel?: string;
  children: ReactNode;
}

/**
 * A native bottom sheet for choosing. It can be swiped away without a question, so anything that
 * holds typed text is a route under `app/sheets` instead.
 */
export function Sheet({
  title,
  isOpen,
  onClose,
  isTall = false,
  closeLabel = 'Done',
  children,
}: SheetProps): ReactNode {
  const { colors } = useTheme();
  const maxHeight = useWindowDimensions().height * 0.85;
  // A screen can have several sheets, and each mounts a native host view.
  const [hasOpened, setHasOpened] = useState(isOpen);
  if (isOpen && !hasOpened) setHasOpened(true);
  if (!hasOpened) return null;

  return (
    <BottomSheet
      index={isOpen ? 0 : -1}
      snapPoints={isTall ? TALL_SNAP_POINTS : undefined}
      enablePanDownToClose
      onClose={onClose}
      backgroundStyle={[styles.background, { backgroundColor: colors.background }]}
    >
      <View style={isTall ? styles.tall : [styles.fitted, { maxHeight }]}>
        <View style={styles.header}>
          <Text variant="title" role="heading" style={styles.title}>
            {title}
          </Text>
          <Button variant="link" label={closeLabel} onPress={onClose} />
        </View>
        {children}
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  background: {
    paddingHorizontal: 0,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
  tall: { flex: 1, gap: spacing.sm, paddingHorizontal: spacing.lg },
  fitted: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.xl },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
});
