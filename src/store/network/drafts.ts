import { z } from 'zod';
import { createCollectionStore } from '../persistence';

const draftSchema = z.object({
  idempotencyKey: z.string(),
  values: z.record(z.string(), z.union([z.string(), z.boolean(), z.null()])),
});

export type Draft = z.infer<typeof draftSchema>;

/** Unsent forms, by `getDraftKey`. */
export const draftsStore = createCollectionStore({
  name: 'networkDrafts',
  version: 1,
  schema: draftSchema,
  isBackedUp: false,
});

export function getDraftKey(uid: string | null, draftName: string): string {
  return `${uid ?? 'guest'}/${draftName}`;
}

function listDrafts(uid: string | null): [draftName: string, draft: Draft][] {
  const keyPrefix = getDraftKey(uid, '');
  return Object.entries(draftsStore.state.getState())
    .filter(([key]) => key.startsWith(keyPrefix))
    .map(([key, draft]) => [key.slice(keyPrefix.length), draft]);
}

export function removeDrafts(uid: string | null): void {
  for (const [draftName] of listDrafts(uid)) draftsStore.removeEntry(getDraftKey(uid, draftName));
}

/** What was typed before signing in belongs to the account from then on. */
export function moveGuestDrafts(uid: string): void {
  for (const [draftName, draft] of listDrafts(null)) draftsStore.setEntry(getDraftKey(uid, draftName), draft);
  removeDrafts(null);
}
