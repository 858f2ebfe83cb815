import type { ReactNode } from 'react';

export function BatchListScreen(): ReactNode {
  return null;
}
