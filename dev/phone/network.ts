import { createNativeNetworkServices } from '@/services/native/network';
import type { NetworkServices } from '@/services/network';
import type { DevAddress } from '../address';

export function createPhoneNetworkServices(address: DevAddress): NetworkServices {
  return createNativeNetworkServices();
}
