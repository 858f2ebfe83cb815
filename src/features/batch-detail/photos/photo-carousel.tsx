import type { ReactNode } from 'react';

import type { Batch } from '@/domain/batch';

export function PhotoCarousel(_props: { batch: Batch }): ReactNode {
  return null;
}
