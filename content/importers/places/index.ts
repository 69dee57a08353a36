import { projectCoordinates } from '@/lib/places/baseMaps';
import { PLACE_KINDS, type PlaceKind } from '@/lib/places/place';
import type { PackImporter } from '../../packImporter';
import { type AcaiEntity, readAcaiEntities } from '../acai/entities';
import { buildEntityFiles, ENTITY_SOURCE_IDS, type PackEntity } from '../acai/entityFiles';
import { buildMapFiles } from './mapFiles';

/** In order of trust. `recogito` is left out because it matches modern namesakes, such as Dothan in Alabama. */
const COORDINATE_SOURCES = ['obi', 'biblica-maps', 'vizbible'];

/** Any other ACAI type is a `site`. */
const SOURCE_TYPES_BY_KIND: Partial<Record<PlaceKind, string[]>> = {
  settlement: ['town', 'city', 'settlement', 'seaport', 'village'],
  region: ['region', 'nation', 'province', 'wilderness', 'plain', 'natural area'],
  mountain: ['mountain', 'hill', 'mountain range'],
  water: ['river', 'sea', 'lake', 'body of water', 'spring', 'well', 'pool'],
  valley: ['valley'],
  island: ['island'],
};

export const importer: PackImporter = {
  sourceIds: ENTITY_SOURCE_IDS,
  async buildPack(context) {
    const places = readAcaiEntities(context, 'places').flatMap((entity) => locatePlace(entity) ?? []);
    return {
      recordCount: places.length,
      files: { ...buildEntityFiles(context, places), ...(await buildMapFiles()) },
    };
  },
};

/** Returns null for a place without a known site, such as Eden, or without a verse. */
function locatePlace(entity: AcaiEntity): PackEntity | null {
  const coordinates = entity.override.coordinates ?? findSourceCoordinates(entity);
  if (!coordinates || entity.verses.length === 0) return null;

  const { x, y } = projectCoordinates(coordinates);
  return {
    ...entity,
    summaryFields: { kind: getPlaceKind(entity), x: Number(x.toFixed(3)), y: Number(y.toFixed(3)) },
  };
}

function findSourceCoordinates({ record }: AcaiEntity): number[] | undefined {
  const coordinates = COORDINATE_SOURCES.map((source) => record.geocoordinates?.[source]).find(Boolean);
  return coordinates && [Number(coordinates.lon), Number(coordinates.lat)];
}

function getPlaceKind({ record }: AcaiEntity): PlaceKind {
  const [sourceType = ''] = record.place_types?.acai ?? record.place_types?.obi ?? [];
  return PLACE_KINDS.find((kind) => SOURCE_TYPES_BY_KIND[kind]?.includes(sourceType.trim())) ?? 'site';
}
