import type { ReactNode } from 'react';

export function NetworkProvider({ children }: { children: ReactNode }): ReactNode {
  return children;
}
