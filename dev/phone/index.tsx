import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';
import { App } from '@/App';
import { useNativeColorScheme } from '@/providers/ThemeProvider';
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

function Root(): ReactElement {
  useNativeColorScheme();
  return <App services={services} />;
}

registerRootComponent(Root);
