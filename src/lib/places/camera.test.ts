import fc from 'fast-check';
import { getViewOffset, listVisibleBaseMaps, panCamera, zoomCamera } from './camera';

const detailMap = {
  id: 'detail',
  bounds: { minX: 33, maxX: 37, minY: -37, maxY: -31 },
  pixelsPerDegree: 400,
};
const worldMap = { id: 'world', bounds: { minX: 0, maxX: 80, minY: -60, maxY: 0 }, pixelsPerDegree: 30 };
const viewport = { width: 400, height: 300, baseMaps: [detailMap, worldMap] };
const camera = { x: 35, y: -34, scale: 200 };
const center = { x: 0, y: 0 };

it('puts the east on the right and the north at the top', () => {
  expect(getViewOffset({ x: 35.5, y: -34.25 }, camera)).toEqual({ x: 100, y: -50 });
});

it('moves the map with the finger', () => {
  expect(getViewOffset(camera, panCamera(camera, { x: 50, y: -100 }, viewport))).toEqual({ x: 50, y: -100 });
});

it('keeps the point between the fingers in place while zooming', () => {
  const offset = getViewOffset({ x: 35.5, y: -34.25 }, zoomCamera(camera, 2, { x: 100, y: -50 }, viewport));

  expect(offset).toEqual({ x: expect.closeTo(100), y: expect.closeTo(-50) });
});

it('zooms in only as far as the local base map allows', () => {
  expect(zoomCamera(camera, 1000, center, viewport).scale).toBe(2000);
  expect(zoomCamera({ x: 60, y: -30, scale: 50 }, 1000, center, viewport).scale).toBe(150);
});

it('never shows anything beyond the widest map', () => {
  const distance = fc.integer({ min: -100_000, max: 100_000 });
  const property = fc.property(
    distance,
    distance,
    fc.double({ min: 0.001, max: 100, noNaN: true }),
    (x, y, factor) => {
      const movedCamera = zoomCamera(panCamera(camera, { x, y }, viewport), factor, center, viewport);
      const northWest = getViewOffset({ x: 0, y: -60 }, movedCamera);
      const southEast = getViewOffset({ x: 80, y: 0 }, movedCamera);
      return northWest.x < -199.9 && northWest.y < -149.9 && southEast.x > 199.9 && southEast.y > 149.9;
    },
  );

  fc.assert(property, { seed: 1 });
});

it.each([
  [200, ['world', 'detail']],
  [50, ['world']],
])('at scale %i shows the base maps %j', (scale, expectedIds) => {
  expect(listVisibleBaseMaps({ ...camera, scale }, viewport).map(({ id }) => id)).toEqual(expectedIds);
});
