import type { FirebaseClients } from './firebase';

export type NetworkServices = {
  /**
   * Returns null in a build without Firebase settings. The first call loads the SDK, so nothing calls it
   * before the first screen is drawn.
   */
  getFirebase(): FirebaseClients | null;
};
