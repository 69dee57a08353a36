import { z } from 'zod';
import { createValueStore, useStoredValue } from '../persistence';

/** A copy of the signed-in uid, which Firebase reports only after it has loaded and tried the network. */
export const sessionStore = createValueStore(
  { name: 'session', version: 1, schema: z.object({ uid: z.string().nullable() }), isBackedUp: false },
  { uid: null },
);

/** Returns null for a guest. */
export function useUid(): string | null {
  return useStoredValue(sessionStore).uid;
}
