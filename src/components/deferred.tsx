import { type ReactNode, useDeferredValue } from 'react';

/** Mounts `children` in an interruptible second render, so that a screen's top appears at once. */
export function Deferred({ children }: { children: ReactNode }): ReactNode {
  return useDeferredValue(true, false) ? children : null;
}
