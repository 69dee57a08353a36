import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement, type ReactElement } from 'react';
import { App } from '@/App';
import { useNativeColorScheme } from '@/providers/ThemeProvider';
import type { Services } from '@/services';
import { createNativeServices } from '@/services/native';
import { registerWidgetTask } from '@/widgets';

void preventAutoHideAsync();
registerWidgetTask();

let services: Services | undefined;

/** Android also evaluates this file to update a widget, which needs none of the services. */
function getServices(): Services {
  services ??= createNativeServices();
  return services;
}

function Root(): ReactElement {
  useNativeColorScheme();
  return createElement(App, { services: getServices() });
}

registerRootComponent(Root);
