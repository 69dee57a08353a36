import { passageIdSchema } from '@/lib/bible/passageIdSchema';
import { createValueStore } from './persistence';

/** The id of the last verse read. A new reader starts at the Gospel of Matthew. */
export const biblePositionStore = createValueStore(
  { name: 'biblePosition', version: 1, schema: passageIdSchema, isBackedUp: true },
  '40.1.1',
);
