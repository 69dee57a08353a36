import type { DevAddress } from '../address';
import { DEV_PROJECT_ID } from './project';

/** Points the Admin SDK of this process at the emulators. Call it before `initializeApp`. */
export function setAdminEnvironment({ host, ports }: DevAddress): void {
  process.env.GCLOUD_PROJECT = DEV_PROJECT_ID;
  process.env.FIRESTORE_EMULATOR_HOST = `${host}:${ports.firestore}`;
  process.env.FIREBASE_AUTH_EMULATOR_HOST = `${host}:${ports.auth}`;
  process.env.METADATA_SERVER_DETECTION = 'none';
}
