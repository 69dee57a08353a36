import { parseSearchQuery } from '../search/query';
import { getBlockText } from '../text/blocks';
import { createHymnBlocks, findExcerpt, formatLyrics } from './hymn';

const hymn = { id: 'a', title: 'عنوان', stanzas: ['أول', 'ثان\nسطر أخير'], chorus: 'قرار' };

it('repeats the chorus after every stanza', () => {
  expect(createHymnBlocks(hymn).map(getBlockText)).toEqual(['١- أول', 'قرار', '٢- ثان\nسطر أخير', 'قرار']);
});

it('opens with the chorus when it is sung first', () => {
  expect(createHymnBlocks({ ...hymn, isChorusFirst: true })[0]).toEqual({ type: 'chorus', text: 'قرار' });
});

it('shows a hymn that is only a chorus', () => {
  expect(createHymnBlocks({ ...hymn, stanzas: [] })).toEqual([{ type: 'chorus', text: 'قرار' }]);
});

it('writes the chorus once in shared lyrics', () => {
  expect(formatLyrics(hymn)).toBe('أول\n\nقرار\n\nثان\nسطر أخير');
});

it('excerpts the line that matches the query', () => {
  expect(findExcerpt(hymn, parseSearchQuery('اخير'))).toBe('سطر أخير');
});
