import type { BaseMap, Rectangle } from './baseMaps';
import type { MapPoint, PlaceSummary } from './place';

/** The point at the centre of the view, and the zoom in dp per Mercator degree. */
export type MapCamera = MapPoint & { scale: number };

/** A distance from the centre of the view in dp. `x` grows to the physical right in any layout direction. */
export type ViewOffset = { x: number; y: number };

export type ViewSize = { width: number; height: number };

export type MapViewport = ViewSize & { baseMaps: BaseMap[] };

/** Zooming in stops when one pixel of the base map is this many dp wide. */
const MAX_PIXEL_SIZE = 5;

const INITIAL_NEIGHBOR_COUNT = 8;
const WELL_KNOWN_MIN_VERSE_COUNT = 6;
const MIN_INITIAL_RADIUS_DEGREES = 0.7;

/** Leaves room for the label of the farthest neighbour. */
const INITIAL_MARGIN_FACTOR = 1.2;

// The gesture handlers call the worklets below on the UI thread. A worklet is not hoisted, so each precedes its callers.

export function getViewOffset(point: MapPoint, camera: MapCamera): ViewOffset {
  'worklet';
  return { x: (point.x - camera.x) * camera.scale, y: (point.y - camera.y) * camera.scale };
}

function containsPoint(bounds: Rectangle, { x, y }: MapPoint): boolean {
  'worklet';
  return x >= bounds.minX && x <= bounds.maxX && y >= bounds.minY && y <= bounds.maxY;
}

/** Keeps the view inside the widest base map. */
function clampCamera(camera: MapCamera, { width, height, baseMaps }: MapViewport): MapCamera {
  'worklet';
  const { minX, minY, maxX, maxY } = baseMaps[baseMaps.length - 1].bounds;
  const scale = Math.max(camera.scale, width / (maxX - minX), height / (maxY - minY));
  const halfWidth = width / 2 / scale;
  const halfHeight = height / 2 / scale;
  return {
    x: Math.min(Math.max(camera.x, minX + halfWidth), maxX - halfWidth),
    y: Math.min(Math.max(camera.y, minY + halfHeight), maxY - halfHeight),
    scale,
  };
}

export function panCamera({ x, y, scale }: MapCamera, drag: ViewOffset, viewport: MapViewport): MapCamera {
  'worklet';
  return clampCamera({ x: x - drag.x / scale, y: y - drag.y / scale, scale }, viewport);
}

/** The point under `focus` stays there. */
export function zoomCamera(
  camera: MapCamera,
  factor: number,
  focus: ViewOffset,
  viewport: MapViewport,
): MapCamera {
  'worklet';
  const scaleLimits = viewport.baseMaps
    .filter(({ bounds }) => containsPoint(bounds, camera))
    .map(({ pixelsPerDegree }) => pixelsPerDegree * MAX_PIXEL_SIZE);
  const maxScale = Math.max(camera.scale, ...scaleLimits);
  const { scale } = clampCamera({ ...camera, scale: Math.min(camera.scale * factor, maxScale) }, viewport);
  const shift = 1 / camera.scale - 1 / scale;
  return clampCamera({ x: camera.x + focus.x * shift, y: camera.y + focus.y * shift, scale }, viewport);
}

/** Centres `place`, zoomed out until several well-known places are in view. */
export function getInitialCamera(
  place: MapPoint,
  allPlaces: PlaceSummary[],
  viewport: MapViewport,
): MapCamera {
  const neighborDistances = allPlaces
    .filter(({ verseCount }) => verseCount >= WELL_KNOWN_MIN_VERSE_COUNT)
    .map(({ x, y }) => Math.hypot(x - place.x, y - place.y))
    .filter((distance) => distance > 0)
    .sort((first, second) => first - second)
    .slice(0, INITIAL_NEIGHBOR_COUNT);
  const radius = Math.max(MIN_INITIAL_RADIUS_DEGREES, Math.max(...neighborDistances) * INITIAL_MARGIN_FACTOR);
  return clampCamera(
    { x: place.x, y: place.y, scale: Math.min(viewport.width, viewport.height) / 2 / radius },
    viewport,
  );
}

/** Returns the widest base map, followed by the most detailed one that fills the view, if there is one. */
export function listVisibleBaseMaps(
  { x, y, scale }: MapCamera,
  { width, height, baseMaps }: MapViewport,
): BaseMap[] {
  const corners = [-0.5, 0.5].map((side) => ({
    x: x + (side * width) / scale,
    y: y + (side * height) / scale,
  }));
  const detailMap = baseMaps
    .slice(0, -1)
    .find(({ bounds }) => corners.every((corner) => containsPoint(bounds, corner)));
  return baseMaps.slice(-1).concat(detailMap ?? []);
}
