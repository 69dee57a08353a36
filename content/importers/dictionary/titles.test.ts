import { formatEntryTitle } from './titles';

it.each([
  ['سوف، بحر', 'بحر سوف'],
  ['تيطس، الرسالة إلى', 'الرسالة إلى تيطس'],
  ['أيدي، وضع الـ', 'وضع الأيدي'],
  ['أوتار، ضرب الـ (هيجايون)', 'ضرب الأوتار (هيجايون)'],
  ['طَحِين ،دقيق', 'طَحِين، دقيق'],
])('formats «%s» as «%s»', (sourceTitle, expectedTitle) => {
  expect(formatEntryTitle(sourceTitle)).toBe(expectedTitle);
});
