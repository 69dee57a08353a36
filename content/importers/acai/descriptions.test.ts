import { convertDescriptionToBlocks, correctDescription } from './descriptions';

function formatLinks(description) {
  const [{ content }] = convertDescriptionToBlocks(description);
  return content.map((inline) => (inline.passageId ? `[${inline.passageId}]` : inline)).join('');
}

it.each([
  ['ذكر في 1 كورنثوس 16: 17.', 'ذكر في [46.16.17].'],
  ['فتحها داود (صموئيل الثاني ٥: ٦–٩).', 'فتحها داود ([10.5.6-9]).'],
  ['في أخبار الأيام الأول 2:29', 'في [13.2.29]'],
  ['في متى 13: 55 ومرقس 6: 3؛ 15: 47.', 'في [40.13.55] و[41.6.3]؛ [41.15.47].'],
  ['ذكر في 2: 21', 'ذكر في ٢\u200F:٢١'],
  ['قائد 100 رجل', 'قائد ١٠٠ رجل'],
])('links the references of «%s»', (description, expectedText) => {
  expect(formatLinks(description)).toBe(expectedText);
});

it.each([
  ['بلدة في شمال إِسْرَائِيل', 'بلدة في شمال أرض كنعان'],
  ['عاصمة مملكة إسرائيل الشمالية', 'عاصمة مملكة إسرائيل الشمالية'],
  ['ابن البطريرك نوح', 'ابن نوح'],
  ['حفيد نوح البطريرك، وابن كنعان', 'حفيد نوح، وابن كنعان'],
])('corrects the wording of «%s»', (description, expectedText) => {
  expect(correctDescription(description)).toBe(expectedText);
});
