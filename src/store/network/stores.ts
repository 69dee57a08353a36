import type { PersistedStore } from '../persistence/database';
import { draftsStore } from './drafts';
import { readMessageIdsStore, savedMessagesStore } from './messages';
import { sessionStore } from './session';

export const NETWORK_STORES: PersistedStore[] = [
  draftsStore,
  readMessageIdsStore,
  savedMessagesStore,
  sessionStore,
];
