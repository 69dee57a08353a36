import { buildHymnPackFiles } from '@/lib/hymns/hymnPack';
import { createFakePackReader } from '../../dev/fakes/fakePackSource';
import { findHymn, searchHymns } from './hymns';

const packReader = createFakePackReader({
  hymns: buildHymnPackFiles([
    { id: 'a', title: 'عن الصليب', stanzas: ['كلمة نور في النص'] },
    { id: 'b', title: 'عنوان طويل فيه نور', stanzas: ['صليب'] },
    { id: 'c', title: 'نور', stanzas: ['نص'] },
  ]),
});

it('lists the closest title first and a match in the lyrics last', async () => {
  expect(await searchHymns(packReader, { query: 'نُور' })).toEqual([2, 1, 0]);
});

it('leaves a hymn with one mention of a keyword out of its category', async () => {
  expect(await searchHymns(packReader, { category: 'cross' })).toEqual([0]);
});

it('searches among the given hymns only', async () => {
  expect(await searchHymns(packReader, { query: 'نور', hymnIds: ['a', 'unknown'] })).toEqual([0]);
});

it('returns null for an unknown id', async () => {
  expect(await findHymn(packReader, 'unknown')).toBeNull();
});
