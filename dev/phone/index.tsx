import { registerRootComponent } from 'expo';
import { App } from '@/App';
import { createNativeServices } from '@/services/native';
import { registerWidgetTask } from '@/widgets';
import { getDevAddress } from '../address';
import { createPhoneMediaServices } from './media';
import { createPhoneNetworkServices } from './network';

registerWidgetTask();

const address = getDevAddress(
  String(process.env.EXPO_PUBLIC_DEV_HOST),
  Number(process.env.EXPO_PUBLIC_DEV_BASE_PORT),
);

const services = createNativeServices({
  mediaServices: createPhoneMediaServices(address),
  networkServices: createPhoneNetworkServices(address),
});

registerRootComponent(() => <App services={services} />);
