import { z } from 'zod';
import { createValueStore } from '../persistence';

export const hymnFavoritesStore = createValueStore(
  { name: 'hymnFavorites', version: 1, schema: z.array(z.string()), isBackedUp: true },
  [],
);

export function toggleFavoriteHymn(hymnId: string): void {
  const hymnIds = hymnFavoritesStore.getValue();
  hymnFavoritesStore.setValue(
    hymnIds.includes(hymnId) ? hymnIds.filter((id) => id !== hymnId) : [...hymnIds, hymnId],
  );
}
