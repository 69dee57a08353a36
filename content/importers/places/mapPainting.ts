import sharp, { type Sharp } from 'sharp';
import { PALETTES } from '@/constants/palettes';
import type { MapTheme } from '@/lib/places/baseMaps';
import type { MapMasks } from './mapMasks';

/** How much a slope brightens or darkens the land. A dark ground needs more to show the same relief. */
const RELIEF_CONTRASTS: Record<MapTheme, number> = { light: 0.22, dark: 0.85 };

/** Shores and rivers have the water's colour, this many times further from that of the page. */
const SHORE_CONTRAST = 2.2;

const VEGETATION_OPACITY = 0.8;
const SHALLOWS_OPACITY = 0.6;

/** The blurred shoreline is at most half opaque on the water's side. */
const SHORELINE_GAIN = 2.5;

const CHANNEL_COUNT = 3;

export function paintMap(masks: MapMasks, theme: MapTheme): Sharp {
  const { width, height, land, shoreline, shallows, rivers, vegetation, illumination } = masks;
  const { sandFill, greenHighlight, blueHighlight, page } = PALETTES[theme];
  const reliefContrast = RELIEF_CONTRASTS[theme];
  const pixels = new Uint8ClampedArray(width * height * CHANNEL_COUNT);

  for (let channel = 0; channel < CHANNEL_COUNT; channel++) {
    const [sand, green, blue, background] = [sandFill, greenHighlight, blueHighlight, page].map((color) =>
      readChannel(color, channel),
    );
    const shore = background + (blue - background) * SHORE_CONTRAST;
    for (let index = 0; index < land.length; index++) {
      const brightness = 1 + (illumination[index] / 255 - 0.5) * reliefContrast;
      const ground = mixValues(
        mixValues(sand, green, vegetation[index] * VEGETATION_OPACITY) * brightness,
        shore,
        rivers[index],
      );
      const water = mixValues(
        blue,
        shore,
        Math.min(255, shallows[index] * SHALLOWS_OPACITY + shoreline[index] * SHORELINE_GAIN),
      );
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
