import {
  BASE_MAP_LIST_FILE_NAME,
  type BaseMap,
  getMapImageFileName,
  MAP_THEMES,
  projectCoordinates,
} from '@/lib/places/baseMaps';
import { readGeography } from './geography';
import { renderMapMasks } from './mapMasks';
import { paintMap } from './mapPainting';

/** No side exceeds 4,096 pixels, the texture limit of older phones. */
const BASE_MAPS = [
  createBaseMap('holy_land', { west: 33.2, south: 29.2, east: 37.4, north: 34.8 }, 480),
  createBaseMap('egypt_and_syria', { west: 27.5, south: 23, east: 40.5, north: 38.5 }, 150),
  createBaseMap('greece_and_asia_minor', { west: 9, south: 25, east: 42, north: 50 }, 76),
  createBaseMap('near_east', { west: 24, south: 16, east: 58, north: 48 }, 64),
  createBaseMap('world', { west: -16, south: -2, east: 86, north: 56 }, 28),
];

function createBaseMap(
  id: string,
  edges: Record<'west' | 'south' | 'east' | 'north', number>,
  pixelsPerDegree: number,
): BaseMap {
  const { x: minX, y: minY } = projectCoordinates([edges.west, edges.north]);
  const { x: maxX, y: maxY } = projectCoordinates([edges.east, edges.south]);
  return { id, bounds: { minX, minY, maxX, maxY }, pixelsPerDegree };
}

/** Renders each base map in each theme. */
export async function buildMapFiles(): Promise<Record<string, unknown>> {
  const geography = readGeography();
  const files: Record<string, unknown> = { [BASE_MAP_LIST_FILE_NAME]: BASE_MAPS };
  for (const baseMap of BASE_MAPS) {
    const masks = await renderMapMasks(baseMap, geography);
    for (const theme of MAP_THEMES) {
      const image = await paintMap(masks, theme).webp({ quality: 80, effort: 2 }).toBuffer();
      files[getMapImageFileName(baseMap.id, theme)] = `data:image/webp;base64,${image.toString('base64')}`;
    }
  }
  return files;
}
