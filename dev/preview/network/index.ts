import type { NetworkServices } from '@/services/network';
import type { DevAddress } from '../../address';

export function createPreviewNetworkServices(address: DevAddress): NetworkServices {
  return { getFirebase: () => null };
}
