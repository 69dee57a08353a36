import type { NetworkServices } from '@/services/network';
import { createFakePushGateway } from './fakePushGateway';

/** The services of a build without Firebase settings. */
export function createFakeNetworkServices(): NetworkServices {
  return {
    getFirebase: () => null,
    hostedLogin: { requestAuthorization: async () => null },
    pushGateway: createFakePushGateway(),
  };
}
