import type { ComponentType } from 'react';
import type { ChapterPagerProps } from './chapterPager';
import type { Connectivity } from './connectivity';
import type { KeyValueStorage } from './keyValueStorage';
import type { MediaServices } from './media';
import type { NetworkServices } from './network';
import type { ReminderServices } from './reminders';
import type { Sharing } from './sharing';

/** Every device and network capability. Only an entry point constructs this object. */
export type Services = MediaServices &
  NetworkServices &
  ReminderServices & {
    keyValueStorage: KeyValueStorage;
    connectivity: Connectivity;
    sharing: Sharing;
    ChapterPager: ComponentType<ChapterPagerProps>;
  };
