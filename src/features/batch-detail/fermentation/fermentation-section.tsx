import type { ReactNode } from 'react';

import type { Batch } from '@/domain/batch';

export function FermentationSection(_props: { batch: Batch }): ReactNode {
  return null;
}
