import { type ReactNode, useDeferredValue } from 'react';

/** Mounts its children once what surrounds them is on screen. */
export function AfterFirstFrame({
  children,
}: {
  children: ReactNode;
}): ReactNode {
  return useDeferredValue(true, false) && children;
}
