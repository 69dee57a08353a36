import type { NetworkServices } from '../../network';

export function createNativeNetworkServices(): NetworkServices {
  return {};
}
