import { registerRootComponent } from 'expo';
import { App } from '@/App';
import { createNativeServices } from '@/services/native';
import { getDevAddress } from '../address';
import { createPhoneMediaServices } from './media';
import { createPhoneNetworkServices } from './network';

const address = getDevAddress(
  String(process.env.EXPO_PUBLIC_DEV_HOST),
  Number(process.env.EXPO_PUBLIC_DEV_BASE_PORT),
);

const services = createNativeServices({
  mediaServices: createPhoneMediaServices(address),
  networkServices: createPhoneNetworkServices(address),
});

registerRootComponent(() => <App services={services} />);
