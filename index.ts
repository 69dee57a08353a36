import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';
import { App } from '@/App';
import { createNativeServices } from '@/services/native';
import { registerWidgetTask } from '@/widgets';

void preventAutoHideAsync();
registerWidgetTask();

const services = createNativeServices();

registerRootComponent(() => createElement(App, { services }));
