import { maybeCompleteAuthSession } from 'expo-web-browser';
import { initializeApp } from 'firebase/app';
import { browserLocalPersistence, initializeAuth } from 'firebase/auth';
import { getFirestore } from 'firebase/firestore';
import { getFunctions } from 'firebase/functions';
import { SIGN_IN_REDIRECT_PATH } from '@/lib/account/signInProtocol';
import { FUNCTIONS_REGION } from '@/lib/backend/callables';
import { createHostedLogin } from '@/services/native/network/hostedLogin';
import type { NetworkServices } from '@/services/network';
import type { FirebaseClients } from '@/services/network/firebase';
import type { DevAddress } from '../../address';
import {
  connectToEmulators,
  EMULATOR_APP_OPTIONS,
  getEmulatorSignInUrl,
} from '../../fakes/network/emulatorConnection';
import { createFakePushGateway } from '../../fakes/network/fakePushGateway';

function createBrowserClients(): FirebaseClients {
  const app = initializeApp(EMULATOR_APP_OPTIONS);
  return {
    auth: initializeAuth(app, { persistence: browserLocalPersistence }),
    firestore: getFirestore(app),
    functions: getFunctions(app, FUNCTIONS_REGION),
  };
}

export function createPreviewNetworkServices(address: DevAddress): NetworkServices {
  // The sign-in page opens in a popup and redirects it here. This hands the result to the opener.
  maybeCompleteAuthSession();

  // `emitPushMessage({ id, title, body })` in the browser console delivers a message.
  const pushGateway = createFakePushGateway();
  Object.assign(globalThis, { emitPushMessage: pushGateway.emitMessage });

  let clients: FirebaseClients | undefined;
  return {
    getFirebase: () => (clients ??= connectToEmulators(createBrowserClients(), address)),
    hostedLogin: createHostedLogin(
      getEmulatorSignInUrl(address),
      `${location.origin}/${SIGN_IN_REDIRECT_PATH}`,
    ),
    pushGateway,
  };
}
