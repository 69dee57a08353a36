import { createNativeNetworkServices } from '@/services/native/network';
import { createFirebaseClients } from '@/services/native/network/firebase';
import type { NetworkServices } from '@/services/network';
import type { DevAddress } from '../address';
import {
  connectToEmulators,
  EMULATOR_APP_OPTIONS,
  getEmulatorSignInUrl,
} from '../fakes/network/emulatorConnection';

export function createPhoneNetworkServices(address: DevAddress): NetworkServices {
  return createNativeNetworkServices({
    signInPageUrl: getEmulatorSignInUrl(address),
    createClients: () => connectToEmulators(createFirebaseClients(EMULATOR_APP_OPTIONS), address),
  });
}
