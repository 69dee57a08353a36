import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { AudioCatalog } from '@/lib/audio/catalogs';
import { getAudioCatalogQuery } from '@/providers/audio/catalogQueries';
import { useServices } from '@/providers/ServicesProvider';

export function useAudioCatalog(): UseQueryResult<AudioCatalog> {
  return useQuery(getAudioCatalogQuery(useServices().mediaStore));
}
