import AsyncStorage from '@react-native-async-storage/async-storage';
import { SIGN_IN_FUNCTION_NAME, SIGN_IN_REDIRECT_URI } from '@/lib/account/signInProtocol';
import { FUNCTIONS_REGION } from '@/lib/backend/callables';
import { type LiveSource, switchSource } from '@/lib/network/liveSource';
import type { Message } from '@/lib/network/messages';
import type { NetworkServices } from '../../network';
import { type FirebaseClients, watchUid } from '../../network/firebase';
import { watchLatestMessages } from '../../network/inbox';
import { createFirebaseClients } from './firebase';
import { createHostedLogin } from './hostedLogin';
import { createInboxPushGateway } from './inboxPushGateway';

type Backend = { signInPageUrl: string; createClients(): FirebaseClients | null };

function getConfiguredBackend(): Backend {
  const apiKey = process.env.EXPO_PUBLIC_FIREBASE_API_KEY;
  const projectId = process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID;
  return {
    signInPageUrl: `https://${FUNCTIONS_REGION}-${projectId}.cloudfunctions.net/${SIGN_IN_FUNCTION_NAME}`,
    createClients: () => (apiKey && projectId ? createFirebaseClients({ apiKey, projectId }) : null),
  };
}

export function createNativeNetworkServices(backend = getConfiguredBackend()): NetworkServices {
  let clients: FirebaseClients | null = null;
  const getFirebase = (): FirebaseClients | null => (clients ??= backend.createClients());

  const inbox: LiveSource<Message[]> = (observer) => {
    const firebase = getFirebase();
    if (!firebase) return () => {};
    return switchSource(watchUid(firebase.auth), (uid) => watchLatestMessages(firebase.firestore, uid))(
      observer,
    );
  };

  return {
    getFirebase,
    hostedLogin: createHostedLogin(backend.signInPageUrl, SIGN_IN_REDIRECT_URI),
    pushGateway: createInboxPushGateway(inbox, AsyncStorage),
  };
}
