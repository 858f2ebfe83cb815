import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactNode } from 'react';

import { spacing } from '@/theme/theme';

const CONTENT_STYLE = { paddingBottom: spacing.xxl };
const NO_SCROLL_ANCHORING = { disabled: true };

/** The virtualised list of a tall `Sheet`. */
export function SheetList<Item>(props: FlashListProps<Item>): ReactNode {
  return (
    <FlashList
      nestedScrollEnabled
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      showsVerticalScrollIndicator={false}
      maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
      contentContainerStyle={CONTENT_STYLE}
      {...props}
    />
  );
}
