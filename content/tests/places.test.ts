import sharp from 'sharp';
import { searchEntities } from '@/lib/entities/entitySearch';
import { MAP_THEMES, projectCoordinates } from '@/lib/places/baseMaps';
import { getInitialCamera, getViewOffset } from '@/lib/places/camera';
import { layOutLabels, PIN_HEIGHT } from '@/lib/places/labelLayout';
import { getBlockText } from '@/lib/text/blocks';
import { readSearchableEntities } from '@/repository/entities';
import { readMapImage, readMappedPlace } from '@/repository/places';
import { packReader } from './builtPacks';

/** The map of a 360 dp phone. */
const size = { width: 326, height: 280 };
const reservedArea = { minX: -163, maxX: -107, minY: -12, maxY: 140 };

let jerusalem;
let allPlaces;
let baseMaps;

beforeAll(async () => {
  ({ place: jerusalem, allPlaces, baseMaps } = await readMappedPlace(packReader, 'Jerusalem'));
});

function getCamera(place) {
  return getInitialCamera(place, allPlaces, { ...size, baseMaps });
}

async function isWater({ id, bounds, pixelsPerDegree }, theme, coordinates) {
  const { x, y } = projectCoordinates(coordinates);
  const image = Buffer.from((await readMapImage(packReader, id, theme)).split(',')[1], 'base64');
  const [left, top] = [x - bounds.minX, y - bounds.minY].map((degrees) =>
    Math.floor(degrees * pixelsPerDegree),
  );
  const [red, , blue] = await sharp(image).extract({ left, top, width: 1, height: 1 }).raw().toBuffer();
  return blue - red > 30;
}

it('has at least 900 places, each with a verse', () => {
  expect(allPlaces.length).toBeGreaterThanOrEqual(900);
  expect(allPlaces.filter(({ verseCount }) => verseCount === 0)).toEqual([]);
});

it('opens every place with its pin in view', () => {
  const hiddenPlaces = allPlaces.filter((place) => {
    const { x, y } = getViewOffset(place, getCamera(place));
    return Math.abs(x) > size.width / 2 || y > size.height / 2 || y - PIN_HEIGHT < -size.height / 2;
  });

  expect(hiddenPlaces).toEqual([]);
});

it('opens every place among at least three labelled neighbours', () => {
  const isolatedPlaces = allPlaces.filter(
    (selectedPlace) =>
      layOutLabels({ selectedPlace, allPlaces, camera: getCamera(selectedPlace), size, reservedArea })
        .length < 3,
  );

  expect(isolatedPlaces.map(({ id }) => id)).toEqual([]);
});

it.each(MAP_THEMES)('draws the sea west of Joppa and land east of it on each %s map', async (theme) => {
  for (const baseMap of baseMaps) {
    expect(await isWater(baseMap, theme, [34.5, 32.05])).toBe(true);
    expect(await isWater(baseMap, theme, [35.05, 32.05])).toBe(false);
  }
});

it('describes Jerusalem without a modern state', () => {
  expect(getBlockText(jerusalem.description[0])).not.toContain('إسرائيل');
});

it.each([
  ['اورشليم', 'Jerusalem'],
  ['صهيون', 'Jerusalem'],
  ['بيت لحم', 'Bethlehem'],
  ['روما', 'Rome'],
])('finds «%s» first', async (query, expectedId) => {
  expect(searchEntities(await readSearchableEntities(packReader, 'places'), query)[0].id).toBe(expectedId);
});
