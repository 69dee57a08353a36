import type { FirebaseClients } from './firebase';
import type { HostedLogin } from './hostedLogin';
import type { PushGateway } from './pushGateway';

export type NetworkServices = {
  /**
   * Returns null in a build without Firebase settings. The first call loads the SDK, so nothing calls it
   * before the first screen is drawn.
   */
  getFirebase(): FirebaseClients | null;
  hostedLogin: HostedLogin;
  pushGateway: PushGateway;
};
