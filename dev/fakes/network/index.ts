import type { NetworkServices } from '@/services/network';

export function createFakeNetworkServices(): NetworkServices {
  return { getFirebase: () => null };
}
