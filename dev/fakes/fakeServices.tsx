import { Fragment } from 'react';
import type { Services } from '@/services';
import { createFakeKeyValueStorage } from './fakeKeyValueStorage';
import type { FakePacks } from './fakePackSource';
import { createFakeMediaServices } from './media';
import { createFakeNetworkServices } from './network';
import { createFakeReminderServices } from './reminders';

/** In-memory services for component tests. */
export function createFakeServices(packs: FakePacks): Services {
  return {
    ...createFakeMediaServices(packs),
    ...createFakeNetworkServices(),
    ...createFakeReminderServices(),
    keyValueStorage: createFakeKeyValueStorage(),
    connectivity: {
      subscribe(listener) {
        listener(true);
        return () => {};
      },
    },
    sharing: { copyText: async () => {}, shareText: async () => {}, shareViewImage: async () => {} },
    ChapterPager: ({ pageIndex, renderPage }) => <Fragment key={pageIndex}>{renderPage(pageIndex)}</Fragment>,
  };
}
