import { useDeferredValue, type ReactNode } from 'react';

/** For what lies below the part that the driver is waiting for. It is drawn right after that, and gives way to a tap. */
export function Later({ children }: { children: ReactNode }): ReactNode {
  return useDeferredValue(children, null);
}
