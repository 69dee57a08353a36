import type { NetworkServices } from '../../network';
import type { FirebaseClients } from '../../network/firebase';
import { createFirebaseClients } from './firebase';

export function createNativeNetworkServices(): NetworkServices {
  const apiKey = process.env.EXPO_PUBLIC_FIREBASE_API_KEY;
  const projectId = process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID;
  if (!apiKey || !projectId) return { getFirebase: () => null };

  let clients: FirebaseClients | undefined;
  return { getFirebase: () => (clients ??= createFirebaseClients({ apiKey, projectId })) };
}
