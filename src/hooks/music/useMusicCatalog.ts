import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { MusicCatalog } from '@/lib/audio/catalogs';
import { getMusicCatalogQuery } from '@/providers/audio/catalogQueries';
import { useServices } from '@/providers/ServicesProvider';

export function useMusicCatalog(): UseQueryResult<MusicCatalog> {
  return useQuery(getMusicCatalogQuery(useServices().mediaStore));
}
