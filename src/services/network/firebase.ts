import { type Auth, onAuthStateChanged } from 'firebase/auth';
import type { Firestore } from 'firebase/firestore';
import type { Functions } from 'firebase/functions';
import type { LiveSource } from '@/lib/network/liveSource';

/** The clients of one Firebase app. Firestore and Functions send the user of `auth` with each request. */
export type FirebaseClients = { auth: Auth; firestore: Firestore; functions: Functions };

/** Delivers null for a guest. */
export function watchUid(auth: Auth): LiveSource<string | null> {
  return ({ onData }) => onAuthStateChanged(auth, (user) => onData(user?.uid ?? null));
}
