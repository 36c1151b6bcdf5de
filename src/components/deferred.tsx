import { type PropsWithChildren, type ReactNode, useDeferredValue } from 'react';

/** Mounts `children` in an interruptible background render, after the parent's first commit. */
export function Deferred({ children }: PropsWithChildren): ReactNode {
  const mounted = useDeferredValue(true, false);
  return mounted ? children : null;
}
