import { createContext, use, useEffect } from 'react';
import type { FirebaseClients } from '@/services/network/firebase';

type FirebaseLoader = { firebase: FirebaseClients | null | undefined; requestFirebase(): void };

export const FirebaseContext = createContext<FirebaseLoader | null>(null);

/**
 * Loads the SDK now, or with `isDeferred` once the first screen has its content. Returns undefined until then,
 * and null in a build without Firebase settings.
 */
export function useFirebase({ isDeferred = false } = {}): FirebaseClients | null | undefined {
  const loader = use(FirebaseContext);
  if (!loader) throw new Error('useFirebase must be called inside NetworkProvider');
  const { firebase, requestFirebase } = loader;

  useEffect(() => {
    if (!isDeferred) requestFirebase();
  }, [isDeferred, requestFirebase]);

  return firebase;
}
