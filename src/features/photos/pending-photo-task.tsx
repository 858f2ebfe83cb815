import type { ReactNode } from 'react';

export function PendingPhotoTask(): ReactNode {
  return null;
}
