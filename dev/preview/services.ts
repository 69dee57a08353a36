import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Services } from '@/services';
import type { Connectivity } from '@/services/connectivity';
import type { DevAddress } from '../address';
import { ChapterPager } from './ChapterPager';
import { createPreviewMediaServices } from './media';
import { createPreviewNetworkServices } from './network';
import { createPreviewReminderServices } from './reminders';
import { sharing } from './sharing';

const connectivity: Connectivity = {
  subscribe(listener) {
    const controller = new AbortController();
    for (const eventName of ['online', 'offline']) {
      addEventListener(eventName, () => listener(navigator.onLine), { signal: controller.signal });
    }
    listener(navigator.onLine);
    return () => controller.abort();
  },
};

export function createPreviewServices(address: DevAddress): Services {
  return {
    ...createPreviewMediaServices(address),
    ...createPreviewNetworkServices(address),
    ...createPreviewReminderServices(),
    keyValueStorage: AsyncStorage,
    connectivity,
    sharing,
    ChapterPager,
  };
}
