import type { Auth } from 'firebase/auth';
import type { Firestore } from 'firebase/firestore';
import type { Functions } from 'firebase/functions';

/** The clients of one Firebase app. Firestore and Functions send the user of `auth` with each request. */
export type FirebaseClients = { auth: Auth; firestore: Firestore; functions: Functions };
