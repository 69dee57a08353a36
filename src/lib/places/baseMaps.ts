import type { MapPoint } from './place';

export type Rectangle = { minX: number; minY: number; maxX: number; maxY: number };

/** An image of land and water without labels. `bounds` is in Mercator degrees. */
export type BaseMap = { id: string; bounds: Rectangle; pixelsPerDegree: number };

export const MAP_THEMES = ['light', 'dark'] as const;

export type MapTheme = (typeof MAP_THEMES)[number];

/** Lists the base maps from the most detailed. The last one covers every place. */
export const BASE_MAP_LIST_FILE_NAME = 'maps';

/** The file holds the image as a data URI. */
export function getMapImageFileName(baseMapId: string, theme: MapTheme): string {
  return `map_${baseMapId}_${theme}`;
}

const RADIANS_PER_DEGREE = Math.PI / 180;

export function projectCoordinates([longitude, latitude]: number[]): MapPoint {
  return { x: longitude, y: -Math.asinh(Math.tan(latitude * RADIANS_PER_DEGREE)) / RADIANS_PER_DEGREE };
}
