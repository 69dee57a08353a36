import { formatElapsedTime, formatFailure } from './network';

it.each([
  [-300, 'الآن'],
  [59, 'الآن'],
  [120, 'منذ دقيقتين'],
  [3599, 'منذ ٥٩ دقيقة'],
  [3 * 3600, 'منذ ٣ ساعات'],
  [11 * 86_400, 'منذ ١١ يومًا'],
  [400 * 86_400, 'منذ سنة'],
])('formats %d elapsed seconds as %s', (seconds, expectedText) => {
  expect(formatElapsedTime(seconds)).toBe(expectedText);
});

it('rounds the wait of a rate limit up', () => {
  expect(formatFailure({ reason: 'postLimitReached', retryAfterSeconds: 3700 })).toBe(
    'يمكنك نشر ٥ طلبات كل ٢٤ ساعة. حاول بعد ساعتين.',
  );
});
