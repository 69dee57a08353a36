import {
  BASE_MAP_LIST_FILE_NAME,
  type BaseMap,
  getMapImageFileName,
  type MapTheme,
} from '@/lib/places/baseMaps';
import type { PlaceSummary } from '@/lib/places/place';
import type { PackReader } from '@/services/packReader';
import { type Entity, readEntity, readEntityIndex } from './entities';

/** A place with all that its map needs, apart from the images. */
export type MappedPlace = { place: Entity<'places'>; allPlaces: PlaceSummary[]; baseMaps: BaseMap[] };

/** Returns null for an unknown id. */
export async function readMappedPlace(packReader: PackReader, placeId: string): Promise<MappedPlace | null> {
  const [place, index, baseMaps] = await Promise.all([
    readEntity(packReader, 'places', placeId),
    readEntityIndex(packReader, 'places'),
    packReader.readJson<BaseMap[]>('places', BASE_MAP_LIST_FILE_NAME),
  ]);
  return place && { place, allPlaces: index.entities, baseMaps };
}

/** Returns a data URI. */
export function readMapImage(packReader: PackReader, baseMapId: string, theme: MapTheme): Promise<string> {
  return packReader.readJson('places', getMapImageFileName(baseMapId, theme));
}
