import type { Rectangle } from './baseMaps';
import { getViewOffset, type MapCamera, type ViewOffset, type ViewSize } from './camera';
import type { PlaceSummary } from './place';

export const LABEL_FONT_SIZE = 12;
export const LABEL_HEIGHT = 20;
export const DOT_SIZE = 8;

/** The pin of the selected place and the name above it. */
export const PIN_HEIGHT = 60;

export type MapLabel = {
  place: PlaceSummary;
  width: number;
  /** From the place to the centre of its text. 0 for an area, which has no dot. */
  textOffsetY: number;
};

export type LabelLayoutOptions = {
  selectedPlace: PlaceSummary;
  /** In order of priority. */
  allPlaces: PlaceSummary[];
  camera: MapCamera;
  size: ViewSize;
  /** The part of the view that controls cover, in view offsets. */
  reservedArea: Rectangle;
};

/** The square dp of map for each label, which keeps a crowded region readable. */
const AREA_PER_LABEL = 7000;

/** The least distance from a label to another label, a dot or an edge. */
const LABEL_GAP = 3;

const TEXT_OFFSET = LABEL_HEIGHT / 2 + DOT_SIZE / 2;

/** An upper bound in the interface font, where these letters are about twice as wide as the others. */
function estimateLabelWidth(name: string): number {
  const wideLetterCount = name.match(/[سشصض]/g)?.length ?? 0;
  return Math.ceil((name.length + wideLetterCount + 1.5) * LABEL_FONT_SIZE * 0.52);
}

/** Labels the places in view by priority. A label goes below its dot, or above it, or is left out. */
export function layOutLabels({
  selectedPlace,
  allPlaces,
  camera,
  size,
  reservedArea,
}: LabelLayoutOptions): MapLabel[] {
  const view = createRectangle({ x: 0, y: 0 }, size.width - 2 * LABEL_GAP, size.height - 2 * LABEL_GAP);
  const pinAreas = listPinAreas(selectedPlace, camera);
  const occupiedAreas = [reservedArea];
  const labels: MapLabel[] = [];

  for (const place of allPlaces) {
    if (labels.length * AREA_PER_LABEL >= size.width * size.height) break;
    const { x, y } = getViewOffset(place, camera);
    const dotArea = createRectangle({ x, y }, DOT_SIZE, DOT_SIZE);
    const isCandidate = place.id !== selectedPlace.id && containsRectangle(view, dotArea);
    if (!isCandidate || overlapsAny(dotArea, occupiedAreas)) continue;

    const width = estimateLabelWidth(place.name);
    const placement = listTextOffsets(place)
      .map((textOffsetY) => ({
        textOffsetY,
        area: createRectangle({ x, y: y + textOffsetY }, width, LABEL_HEIGHT),
      }))
      .find(
        ({ area }) =>
          containsRectangle(view, area) && !overlapsAny(area, occupiedAreas) && !overlapsAny(area, pinAreas),
      );
    if (!placement) continue;

    labels.push({ place, width, textOffsetY: placement.textOffsetY });
    occupiedAreas.push(dotArea, placement.area);
  }
  return labels;
}

function listTextOffsets({ kind }: PlaceSummary): number[] {
  const isArea = kind === 'region' || kind === 'island' || kind === 'water' || kind === 'valley';
  return isArea ? [0] : [TEXT_OFFSET, -TEXT_OFFSET];
}

/** The pin stands on the place. Its name is above it, larger and on a padded pill. */
function listPinAreas(place: PlaceSummary, camera: MapCamera): Rectangle[] {
  const { x, y } = getViewOffset(place, camera);
  const partHeight = PIN_HEIGHT / 2;
  const pillWidth = estimateLabelWidth(place.name) * 1.2 + 20;
  return [
    createRectangle({ x, y: y - partHeight / 2 }, partHeight, partHeight),
    createRectangle({ x, y: y - partHeight * 1.5 }, pillWidth, partHeight),
  ];
}

function createRectangle(center: ViewOffset, width: number, height: number): Rectangle {
  return {
    minX: center.x - width / 2,
    maxX: center.x + width / 2,
    minY: center.y - height / 2,
    maxY: center.y + height / 2,
  };
}

function containsRectangle(outer: Rectangle, inner: Rectangle): boolean {
  return (
    inner.minX >= outer.minX &&
    inner.maxX <= outer.maxX &&
    inner.minY >= outer.minY &&
    inner.maxY <= outer.maxY
  );
}

function overlapsAny({ minX, maxX, minY, maxY }: Rectangle, areas: Rectangle[]): boolean {
  return areas.some(
    (area) =>
      minX < area.maxX + LABEL_GAP &&
      area.minX < maxX + LABEL_GAP &&
      minY < area.maxY + LABEL_GAP &&
      area.minY < maxY + LABEL_GAP,
  );
}
