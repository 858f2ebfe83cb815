import type { ReactNode } from 'react';

export function BackupTasks(): ReactNode {
  return null;
}
