import { type ReactNode, useDeferredValue } from 'react';

/** Renders `children` just after its parent first shows, so that the parent does not wait for them. */
export function Deferred({ placeholder, children }: { placeholder?: ReactNode; children: ReactNode }) {
  return useDeferredValue(true, false) ? children : placeholder;
}
