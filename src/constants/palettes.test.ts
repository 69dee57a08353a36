import { HIGHLIGHT_COLORS } from '@/lib/bible/annotations';
import { PALETTES, TILE_TONES } from './palettes';

function calculateLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5]
    .map((offset) => parseInt(hexColor.slice(offset, offset + 2), 16) / 255)
    .map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrast(...hexColors) {
  const luminances = hexColors.map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function listPairs(foregrounds, backgrounds) {
  return foregrounds.flatMap((foreground) => backgrounds.map((background) => [foreground, background]));
}

const tintedBackgrounds = [
  'selected',
  ...TILE_TONES.map((tone) => `${tone}Fill`),
  ...HIGHLIGHT_COLORS.map((color) => `${color}Highlight`),
];

const tokenPairs = [
  ...listPairs(
    ['text', 'secondaryText', 'mutedText', 'primary', 'rubric', 'error', 'success', 'warning'],
    ['pageTop', 'page', 'card', 'journal'],
  ),
  ...listPairs(['text', 'secondaryText', 'primary'], tintedBackgrounds),
  ...['error', 'success', 'warning'].map((token) => [token, `${token}Fill`]),
  ['onPrimary', 'primary'],
  ['onInverse', 'inverse'],
];

it.each(Object.entries(PALETTES))('keeps a text contrast of 4.5 in the %s palette', (_, palette) => {
  const failingPairs = tokenPairs.filter(
    ([foreground, background]) => calculateContrast(palette[foreground], palette[background]) < 4.5,
  );

  expect(failingPairs).toEqual([]);
});
