import { connectAuthEmulator } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { connectFunctionsEmulator } from 'firebase/functions';
import { SIGN_IN_FUNCTION_NAME } from '@/lib/account/signInProtocol';
import type { FirebaseClients } from '@/services/network/firebase';
import type { DevAddress } from '../../address';
import { DEV_PROJECT_ID, getFunctionUrl } from '../../backend/project';

export const EMULATOR_APP_OPTIONS = { apiKey: 'emulator', projectId: DEV_PROJECT_ID };

export function connectToEmulators(clients: FirebaseClients, { host, ports }: DevAddress): FirebaseClients {
  connectAuthEmulator(clients.auth, `http://${host}:${ports.auth}`, { disableWarnings: true });
  connectFirestoreEmulator(clients.firestore, host, ports.firestore);
  connectFunctionsEmulator(clients.functions, host, ports.functions);
  return clients;
}

export function getEmulatorSignInUrl(address: DevAddress): string {
  return getFunctionUrl(address, SIGN_IN_FUNCTION_NAME);
}
