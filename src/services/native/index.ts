import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Services } from '..';
import { ChapterPager } from './ChapterPager';
import { connectivity } from './connectivity';
import { createNativeMediaServices } from './media';
import { createNativeNetworkServices } from './network';
import { createNativeReminderServices } from './reminders';
import { sharing } from './sharing';

/** The groups that reach a server are parameters, so that a development entry can point them elsewhere. */
export function createNativeServices({
  mediaServices = createNativeMediaServices(),
  networkServices = createNativeNetworkServices(),
} = {}): Services {
  return {
    ...mediaServices,
    ...networkServices,
    ...createNativeReminderServices(),
    keyValueStorage: AsyncStorage,
    connectivity,
    sharing,
    ChapterPager,
  };
}
