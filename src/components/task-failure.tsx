import type { LucideIcon } from 'lucide-react-native';
import { type ReactNode, useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import { useServices } from '@/services/services-context';

import { EmptyState } from './empty-state';
import { ScreenScrollView } from './screen';

export interface FailureDescription {
  icon: LucideIcon;
  title: string;
  message: string;
}

/** Fills a screen, below its top bar, after a task failed. `children` are its buttons. */
export function TaskFailure({
  children,
  ...description
}: FailureDescription & { children: ReactNode }): ReactNode {
  const { haptics } = useServices();
  useEffect(() => {
    haptics.play('error');
    AccessibilityInfo.announceForAccessibility(description.title);
  }, [haptics, description.title]);

  return (
    <ScreenScrollView>
      <EmptyState {...description}>{children}</EmptyState>
    </ScreenScrollView>
  );
}
