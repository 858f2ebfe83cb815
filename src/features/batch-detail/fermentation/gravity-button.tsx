import type { ReactNode } from 'react';

import { Button } from '@/components/button';
import { useAction } from '@/components/use-action';
import { useServices } from '@/services/services-context';

interface GravityButtonProps {
  label: string;
  savedMessage: string;
  save: () => Promise<unknown>;
}

/** Copies a reading to the batch's OG or FG. */
export function GravityButton({ label, savedMessage, save }: GravityButtonProps): ReactNode {
  const { haptics, toasts } = useServices();
  const runAction = useAction();

  async function saveGravity(): Promise<void> {
    await save();
    haptics.play('success');
    toasts.showSuccess(savedMessage);
  }

  return (
    <Button
      variant="secondary"
      isCompact
      label={label}
      onPress={() => runAction(saveGravity, 'Couldn’t set the gravity')}
    />
  );
}
