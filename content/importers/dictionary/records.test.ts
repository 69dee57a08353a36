import { mergeDrafts } from './records';

function createDraft(title, { source = 'bibleDictionary', text = 'تعريف', linkedTitles = [] } = {}) {
  return { source, title, blocks: text ? [{ type: 'paragraph', content: [text] }] : [], linkedTitles };
}

it('merges titles that differ in diacritics and the article', () => {
  const records = mergeDrafts([createDraft('المعمودية', { source: 'churchTerms' }), createDraft('مَعْمُودِيَّة')]);

  expect(records.map(({ definitions }) => definitions.map(({ source }) => source))).toEqual([
    ['churchTerms', 'bibleDictionary'],
  ]);
});

it("gives a redirect its target's own title", () => {
  const records = mergeDrafts([
    createDraft('بحر سوف', { text: '', linkedTitles: ['بحر أحمر'] }),
    createDraft('البحر الأحمر'),
  ]);

  expect(records[1]).toEqual({ title: 'بحر سوف', definitions: [], relatedTitles: ['البحر الأحمر'] });
});

it('drops a redirect whose target has no definition', () => {
  expect(mergeDrafts([createDraft('بحر سوف', { text: '', linkedTitles: ['البحر الأحمر'] })])).toEqual([]);
});
