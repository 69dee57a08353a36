import { createContext, use } from 'react';
import type { FirebaseClients } from '@/services/network/firebase';

export const FirebaseContext = createContext<FirebaseClients | null | undefined>(undefined);

/** Returns undefined until the SDK has loaded, and null in a build without Firebase settings. */
export function useFirebase(): FirebaseClients | null | undefined {
  return use(FirebaseContext);
}
