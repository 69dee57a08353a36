import { splitTextByHits } from './hits';
import { parseSearchQuery } from './query';

it('marks the whole word around a partial match, without its punctuation', () => {
  expect(splitTextByHits('اُسْلُكُوا بِٱلْمَحَبَّةِ، دَائِمًا', parseSearchQuery('محبة'))).toEqual([
    { text: 'اُسْلُكُوا ', isHit: false },
    { text: 'بِٱلْمَحَبَّةِ', isHit: true },
    { text: '، دَائِمًا', isHit: false },
  ]);
});

it('marks the word after a vocative particle that the query joined', () => {
  expect(splitTextByHits('وا حبيبي', parseSearchQuery('واحبيبي'))).toContainEqual({
    text: 'حبيبي',
    isHit: true,
  });
});

it('marks the second word of a split spelling only after its particle', () => {
  const hits = splitTextByHits('يا رب ويهرب', parseSearchQuery('يارب')).filter(({ isHit }) => isHit);

  expect(hits.map(({ text }) => text)).toEqual(['رب']);
});
