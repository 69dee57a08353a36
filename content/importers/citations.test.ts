import { formatArticleText } from './aquifer/typography';
import { linkCitations } from './citations';

function formatLinks(inlines) {
  return inlines.map((inline) => (inline.passageId ? `[${inline.passageId}]` : inline)).join('');
}

it.each([
  ['ذكر في 1 كورنثوس 16: 17.', 'ذكر في [46.16.17].'],
  ['فتحها داود (صموئيل الثاني ٥: ٦–٩).', 'فتحها داود ([10.5.6-9]).'],
  ['في أخبار الأيام الأول 2:29', 'في [13.2.29]'],
  ['(أع 13: 1 – 3)', '([44.13.1-3])'],
  ['في متى 13: 55 ومرقس 6: 3، 4؛ 15: 47.', 'في [40.13.55] و[41.6.3]، ٤؛ [41.15.47].'],
])('links the references of «%s»', (text, expectedText) => {
  expect(formatLinks(linkCitations([formatArticleText(text)]))).toBe(expectedText);
});

it.each(['ذكر في 2: 21', 'انظر 4 عزرا 7: 7؛ 8: 1', 'وصية يهوذا 1: 2', 'الساعة 3:30', 'يوحنا 22: 1'])(
  'leaves «%s» as text',
  (text) => {
    expect(linkCitations([formatArticleText(text)])).toEqual([formatArticleText(text)]);
  },
);

it('continues the book of an existing link', () => {
  const inlines = [{ text: 'متى', passageId: '40.3.17' }, formatArticleText('؛ 17:5')];

  expect(formatLinks(linkCitations(inlines))).toBe('[40.3.17]؛ [40.17.5]');
});

it('reads a location in parentheses in the book that the text is about', () => {
  expect(formatLinks(linkCitations([formatArticleText('قصة تحوله (26:9–11)')], 44))).toBe(
    'قصة تحوله ([44.26.9-11])',
  );
});
