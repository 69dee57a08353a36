import { geoMercator, geoPath } from 'd3-geo';
import type { Geometry, Position } from 'geojson';
import sharp, { type Sharp } from 'sharp';
import type { BaseMap } from '@/lib/places/baseMaps';
import terrain from '../../data/maps/terrain.json';
import type { Geography } from './geography';

type MaskName = 'land' | 'shoreline' | 'shallows' | 'rivers' | 'vegetation' | 'illumination';

/** The layers of a map without colour, each as one byte per pixel. Every theme is painted from them. */
export type MapMasks = { width: number; height: number } & Record<MaskName, Buffer>;

type Canvas = {
  width: number;
  height: number;
  pixelsPerDegree: number;
  formatPath(geometry: Geometry): string;
};

/** Keeps the clipped ends of wide strokes outside the image. */
const CLIP_MARGIN = 200;

/** Half of sharp's default. A layer without sharp edges is rasterized at this density and enlarged. */
const SOFT_LAYER_DENSITY = 36;

const SOFT_STROKE_COUNT = 16;

export async function renderMapMasks(
  baseMap: BaseMap,
  { land, lakes, rivers }: Geography,
): Promise<MapMasks> {
  const canvas = createCanvas(baseMap);
  const { width, height } = canvas;

  function readMask(image: Sharp): Promise<Buffer> {
    return image.resize(width, height, { fit: 'fill' }).extractChannel(0).raw().toBuffer();
  }

  async function rasterizeLayer(
    content: string,
    channel: 'red' | 'alpha',
    density?: number,
  ): Promise<Buffer> {
    const { data, info } = await sharp(createSvg(canvas, content), { density })
      .extractChannel(channel)
      .raw()
      .toBuffer({ resolveWithObject: true });
    return readMask(sharp(data, { raw: info }));
  }

  const landMask = await rasterizeLayer(
    `<path fill="currentColor" fill-rule="evenodd" stroke="none" d="${canvas.formatPath(land)}${formatLines(canvas, lakes)}"/>`,
    'alpha',
  );
  const landImage = sharp(landMask, { raw: { width, height, channels: 1 } });
  return {
    width,
    height,
    land: landMask,
    shoreline: await readMask(landImage.clone().blur(1.5)),
    shallows: await readMask(landImage.clone().blur(14)),
    rivers: await rasterizeLayer(`<path stroke-width="3.5" d="${formatLines(canvas, rivers)}"/>`, 'alpha'),
    vegetation: await rasterizeLayer(drawVegetation(canvas, rivers), 'alpha', SOFT_LAYER_DENSITY),
    illumination: await rasterizeLayer(drawHillShading(canvas), 'red', SOFT_LAYER_DENSITY),
  };
}

function createCanvas({ bounds, pixelsPerDegree }: BaseMap): Canvas {
  const width = Math.round((bounds.maxX - bounds.minX) * pixelsPerDegree);
  const height = Math.round((bounds.maxY - bounds.minY) * pixelsPerDegree);
  const projection = geoMercator()
    .precision(0)
    .scale((pixelsPerDegree * 180) / Math.PI)
    .translate([-bounds.minX * pixelsPerDegree, -bounds.minY * pixelsPerDegree])
    .clipExtent([
      [-CLIP_MARGIN, -CLIP_MARGIN],
      [width + CLIP_MARGIN, height + CLIP_MARGIN],
    ]);
  return { width, height, pixelsPerDegree, formatPath: (geometry) => geoPath(projection)(geometry) ?? '' };
}

function drawVegetation(canvas: Canvas, rivers: Position[][]): string {
  const belts = terrain.fertileBelts.map(({ line, width }) => drawSoftLines(canvas, [line], width, 0.8));
  return belts.join('') + drawSoftLines(canvas, rivers, 0.2, 0.8);
}

/** Noise, raised along the mountain ranges and lit from the north-west. Flat ground is mid-grey. */
function drawHillShading(canvas: Canvas): string {
  const ranges = terrain.ranges.map(({ line, width, relativeHeight }) =>
    drawSoftLines(canvas, [line], width, relativeHeight),
  );
  return `
    <filter id="relief" filterUnits="userSpaceOnUse" x="0" y="0" width="100%" height="100%" color-interpolation-filters="sRGB">
      <feGaussianBlur stdDeviation="12" result="ranges"/>
      <feTurbulence type="turbulence" baseFrequency="0.014" numOctaves="3"/>
      <feComposite in2="ranges" operator="arithmetic" k1="1.1" k2="0.03" k3="0.35"/>
      <feDiffuseLighting surfaceScale="14"><feDistantLight azimuth="225" elevation="30"/></feDiffuseLighting>
    </filter>
    <g filter="url(#relief)">${ranges.join('')}</g>`;
}

/** Stacks translucent strokes of growing width, so that the lines fade out at their sides. */
function drawSoftLines(canvas: Canvas, lines: Position[][], widthDegrees: number, opacity: number): string {
  const path = formatLines(canvas, lines);
  const strokes = Array.from({ length: SOFT_STROKE_COUNT }, (_, index) => {
    const width = widthDegrees * canvas.pixelsPerDegree * (0.2 + (1.6 * index) / SOFT_STROKE_COUNT);
    return `<path d="${path}" stroke-width="${width}" stroke-opacity="${(2 * opacity) / SOFT_STROKE_COUNT}"/>`;
  });
  return strokes.join('');
}

function formatLines(canvas: Canvas, lines: Position[][]): string {
  return canvas.formatPath({ type: 'MultiLineString', coordinates: lines });
}

function createSvg({ width, height }: Canvas, content: string): Buffer {
  return Buffer.from(`
    <svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}"
      fill="none" stroke="currentColor" stroke-linecap="round" stroke-linejoin="round">${content}</svg>`);
}
