import fc from 'fast-check';
import { buildSearchCorpus, searchCorpus } from './corpus';
import { findQueryRejection, parseSearchQuery } from './query';

function searchDocuments(documents, query, options?) {
  return searchCorpus(buildSearchCorpus(documents), parseSearchQuery(query), options);
}

it.each([
  ['محبة', 'بِٱلْمَحَبَّةِ'],
  ['الله', 'لِلهِ'],
  ['الرب', 'لِلرَّبِّ'],
  ['السموات', 'لِلسَّمَاوَاتِ'],
  ['داوود', 'دَاوُدَ'],
  ['رءوف', 'رَؤُوفٌ'],
  ['هرون', 'هَارُونَ'],
  ['اسحق', 'إِسْحَاقَ'],
  ['مائة', 'مِئَةَ'],
  ['واحبيبي', 'وا حبيبي'],
])('matches the query %s in the text %s', (query, text) => {
  expect(searchDocuments(['نص آخر', text], query)).toEqual([1]);
});

it('does not take the end of a verb for a vocative particle', () => {
  expect(searchDocuments(['قالوا حبيبي'], 'واحبيبي')).toEqual([]);
});

it('requires every query word', () => {
  expect(searchDocuments(['نور', 'نور وحياة', 'حياة'], 'حياة نور')).toEqual([1]);
});

it('lists documents with the whole phrase first', () => {
  expect(searchDocuments(['محبة الله', 'الله محبة'], 'الله محبة')).toEqual([1, 0]);
});

it('returns only the whole phrase when exactPhrase is set', () => {
  expect(searchDocuments(['محبة الله', 'الله محبة'], 'الله محبة', { exactPhrase: true })).toEqual([1]);
});

it('matches an exact phrase whose vocative particle is joined in the text', () => {
  expect(searchDocuments(['أُحِبُّكَ يَارَبُّ'], 'يا رب', { exactPhrase: true })).toEqual([0]);
});

it('does not match a phrase across two documents', () => {
  expect(searchDocuments(['الله', 'محبة'], 'الله محبة', { exactPhrase: true })).toEqual([]);
});

it('does not confuse Latin letters with encoded Arabic letters', () => {
  expect(searchDocuments(['ابت', 'DEF'], 'def')).toEqual([1]);
});

it('agrees with a substring filter on random documents', () => {
  const word = fc.string({ unit: fc.constantFrom('ب', 'ت', 'س'), minLength: 2, maxLength: 5 });

  fc.assert(
    fc.property(fc.array(word), word, (documents, query) => {
      const expected = [...documents.keys()].filter((index) => documents[index].includes(query));
      expect(searchDocuments(documents, query)).toEqual(expected);
    }),
    { seed: 1 },
  );
});

it.each(['ا', 'اَ', '؟؟', '.*', ''])('rejects the query "%s" as too short', (query) => {
  expect(findQueryRejection(query)).toBe('tooShort');
});

it('rejects a query of more than 1,000 characters', () => {
  expect(findQueryRejection('ب'.repeat(1001))).toBe('tooLong');
});
