import { createFakeBibleFiles } from '../../dev/fakes/fakeBiblePack';
import { createFakePackReader } from '../../dev/fakes/fakePackSource';
import { createAnnotationMatcher } from './annotationSearch';

const packReader = createFakePackReader({ bible: createFakeBibleFiles({ '43.3.17': 'كَلِمَةٌ نَادِرَةٌ' }) });
const note = { id: 'a', ref: '43.3.16-18', body: 'تأمُّل في المحبة' };

it.each([
  ['the note text', 'محبه'],
  ['the text of one of its verses', 'نادرة'],
  ['the book name', 'يوحنا'],
  ['a reference', 'يو ٣:١٨'],
])('matches an annotation by %s', async (_, query) => {
  expect((await createAnnotationMatcher(packReader, query))(note)).toBe(true);
});

it.each(['رجاء', 'يو 4', 'النبي'])('does not match an unrelated annotation for %s', async (query) => {
  expect((await createAnnotationMatcher(packReader, query))(note)).toBe(false);
});
