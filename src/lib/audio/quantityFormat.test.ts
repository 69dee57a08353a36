import { formatDuration, formatFileSize } from './quantityFormat';

it.each([
  [0, '٠:٠٠'],
  [65.9, '١:٠٥'],
  [600, '١٠:٠٠'],
  [3725, '١:٠٢:٠٥'],
])('formats %d seconds as %s', (durationSec, expected) => {
  expect(formatDuration(durationSec)).toBe(expected);
});

it.each([
  [1, '٠٫١ ميجابايت'],
  [3_145_728, '٣ ميجابايت'],
  [1_610_612_736, '١٫٥ جيجابايت'],
])('formats %d bytes as %s', (sizeBytes, expected) => {
  expect(formatFileSize(sizeBytes)).toBe(expected);
});
