import sharp, { type Sharp } from 'sharp';
import { PALETTES } from '@/constants/palettes';
import type { MapTheme } from '@/lib/places/baseMaps';
import type { MapMasks } from './mapMasks';

/** How much a slope brightens or darkens the land. A dark ground needs more to show the same relief. */
const RELIEF_CONTRASTS: Record<MapTheme, number> = { light: 0.22, dark: 0.85 };

const CHANNEL_COUNT = 3;

export function paintMap(masks: MapMasks, theme: MapTheme): Sharp {
  const { width, height, land, shoreline, shallows, rivers, vegetation, illumination } = masks;
  const { sandFill, greenHighlight, blueHighlight, indigoBorder } = PALETTES[theme];
  const reliefContrast = RELIEF_CONTRASTS[theme];
  const pixels = new Uint8ClampedArray(width * height * CHANNEL_COUNT);

  for (let channel = 0; channel < CHANNEL_COUNT; channel++) {
    const [sand, green, blue, shore] = [sandFill, greenHighlight, blueHighlight, indigoBorder].map((color) =>
      readChannel(color, channel),
    );
    for (let index = 0; index < land.length; index++) {
      const brightness = 1 + (illumination[index] / 255 - 0.5) * reliefContrast;
      const ground = mixValues(mixValues(sand, green, vegetation[index]) * brightness, shore, rivers[index]);
      const water = mixValues(blue, shore, Math.min(255, shallows[index] * 0.7 + shoreline[index] * 2.5));
      pixels[index * CHANNEL_COUNT + channel] = mixValues(water, ground, land[index]);
    }
  }
  return sharp(pixels, { raw: { width, height, channels: CHANNEL_COUNT } });
}

/** `color` is `#RRGGBB`. */
function readChannel(color: string, channel: number): number {
  return Buffer.from(color.slice(1), 'hex')[channel];
}

/** `weight` runs from 0, which gives `base`, to 255, which gives `overlay`. */
function mixValues(base: number, overlay: number, weight: number): number {
  return base + ((overlay - base) * weight) / 255;
}
