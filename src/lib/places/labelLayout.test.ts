import { layOutLabels } from './labelLayout';

function createTown(id, x, y) {
  return { id, name: 'أريحا', qualifier: '', verseCount: 1, kind: 'settlement', x, y };
}

/** Returns the side of each label by place id. The selected place is at the centre. */
function getLabelSides(neighbors, scale = 1) {
  const selectedPlace = createTown('selected', 0, 0);
  const labels = layOutLabels({
    selectedPlace,
    allPlaces: [selectedPlace, ...neighbors],
    camera: { x: 0, y: 0, scale },
    size: { width: 400, height: 400 },
    reservedArea: { minX: -200, maxX: -140, minY: 50, maxY: 200 },
  });
  return Object.fromEntries(
    labels.map(({ place, textOffsetY }) => [place.id, textOffsetY > 0 ? 'below' : 'above']),
  );
}

it('moves a label above its dot when another one is below', () => {
  expect(getLabelSides([createTown('first', 100, 100), createTown('second', 110, 88)])).toEqual({
    first: 'below',
    second: 'above',
  });
});

it('labels only the earlier of two places that collide', () => {
  expect(getLabelSides([createTown('first', 50, 50), createTown('second', 55, 50)])).toEqual({
    first: 'below',
  });
});

it('labels more places as the camera zooms in', () => {
  const neighbors = [createTown('first', 5, 10), createTown('second', 14, 10)];

  expect(Object.keys(getLabelSides(neighbors, 1))).toEqual(['first']);
  expect(Object.keys(getLabelSides(neighbors, 10))).toEqual(['first', 'second']);
});

it('labels the town that the selected place is in', () => {
  expect(getLabelSides([createTown('town', 0, 0)])).toEqual({ town: 'below' });
});

it.each([
  ['behind the pin', 0, -35],
  ['behind the controls', -160, 100],
  ['cut by the edge', 190, 0],
])('omits a label %s', (_name, x, y) => {
  expect(getLabelSides([createTown('town', x, y)])).toEqual({});
});
