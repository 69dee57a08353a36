import { z } from 'zod';
import { createValueStore, useStoredValue } from '../persistence';

const readerPreferencesSchema = z.object({ isChurchMode: z.boolean(), showsTransliteration: z.boolean() });

type ReaderPreferences = z.infer<typeof readerPreferencesSchema>;

export const readerPreferencesStore = createValueStore(
  { name: 'readerPreferences', version: 1, schema: readerPreferencesSchema, isBackedUp: true },
  { isChurchMode: false, showsTransliteration: false },
);

export function useReaderPreferences(): ReaderPreferences {
  return useStoredValue(readerPreferencesStore);
}

export function updateReaderPreferences(changes: Partial<ReaderPreferences>): void {
  readerPreferencesStore.setValue({ ...readerPreferencesStore.getValue(), ...changes });
}
