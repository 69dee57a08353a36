import type { UseQueryResult } from '@tanstack/react-query';
import type { IsoDate } from '@/lib/dates/isoDate';
import type { Saint } from '@/lib/synaxarium/synaxariumPack';
import { loadSaints } from '@/repository/synaxarium';
import { usePackQuery } from '../usePackQuery';

export function useSaints(date: IsoDate): UseQueryResult<Saint[]> {
  return usePackQuery(['saints', date], (packReader) => loadSaints(packReader, date));
}
