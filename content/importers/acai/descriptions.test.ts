import { correctDescription } from './descriptions';

it.each([
  ['بلدة في شمال إِسْرَائِيل', 'بلدة في شمال أرض كنعان'],
  ['عاصمة مملكة إسرائيل الشمالية', 'عاصمة مملكة إسرائيل الشمالية'],
  ['ابن البطريرك نوح', 'ابن نوح'],
  ['حفيد نوح البطريرك، وابن كنعان', 'حفيد نوح، وابن كنعان'],
])('corrects the wording of «%s»', (description, expectedText) => {
  expect(correctDescription(description)).toBe(expectedText);
});
