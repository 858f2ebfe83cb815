import type { ReactNode } from 'react';

import type { Batch } from '@/domain/batch';

export function AddPhotoButton(_props: { batch: Batch }): ReactNode {
  return null;
}
