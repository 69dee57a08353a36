import { z } from 'zod';
import { createCollectionStore } from '../persistence';

const draftSchema = z.object({
  idempotencyKey: z.string(),
  values: z.record(z.string(), z.union([z.string(), z.boolean(), z.null()])),
});

export type Draft = z.infer<typeof draftSchema>;

/** Unsent forms, by `<uid>/<draft name>`. */
export const draftsStore = createCollectionStore({
  name: 'networkDrafts',
  version: 1,
  schema: draftSchema,
  isBackedUp: false,
});

export function removeDrafts(uid: string): void {
  const keys = Object.keys(draftsStore.state.getState()).filter((key) => key.startsWith(`${uid}/`));
  keys.forEach(draftsStore.removeEntry);
}
