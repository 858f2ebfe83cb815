import type { ReactNode } from 'react';

export function BatchDetailScreen(): ReactNode {
  return null;
}
