import { useIsFocused } from '@react-navigation/native';
import { type ReactNode, useDeferredValue, useState } from 'react';

/** Mounts its children in a background render, once its screen has been on top. For content below the fold. */
export function DeferredContent({ children }: { children: ReactNode }): ReactNode {
  const isFocused = useIsFocused();
  const [hasBeenFocused, setHasBeenFocused] = useState(isFocused);
  if (isFocused && !hasBeenFocused) setHasBeenFocused(true);
  return useDeferredValue(hasBeenFocused, false) ? children : null;
}
