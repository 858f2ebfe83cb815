import { type ReactNode, useEffect } from 'react';

import { useAction } from '@/components/use-action';
import { useStore } from '@/store/hooks';
import { deliverPendingPhotos } from '@/store/photo-picking';

/** Android can hand a picker's result to a recreated app before or after this mounts. */
export function PendingPhotoTask(): ReactNode {
  const store = useStore();
  const runAction = useAction();

  useEffect(() => {
    function deliverPhotos(): void {
      runAction(() => deliverPendingPhotos(store), 'Couldn’t add your photo');
    }
    deliverPhotos();
    return store.services.system.subscribeToForeground(deliverPhotos);
  }, [store, runAction]);

  return null;
}
