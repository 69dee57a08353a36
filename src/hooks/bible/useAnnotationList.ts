import type { Annotation, AnnotationKind, HighlightColor } from '@/lib/bible/annotations';
import { findQueryRejection } from '@/lib/search/query';
import { createAnnotationMatcher } from '@/repository/annotationSearch';
import { annotationsStore } from '@/store/annotations';
import { useStoredEntries } from '@/store/persistence';
import { usePackQuery } from '../usePackQuery';

type AnnotationFilters = { kind: AnnotationKind; query: string; color: HighlightColor | null };

function getLastChangeTime(annotation: Annotation): string {
  return 'updatedAt' in annotation ? annotation.updatedAt : annotation.createdAt;
}

/** ISO timestamps in UTC sort as text. */
function compareByRecency(first: Annotation, second: Annotation): number {
  const firstTime = getLastChangeTime(first);
  const secondTime = getLastChangeTime(second);
  return Number(firstTime < secondTime) - Number(firstTime > secondTime);
}

/** Lists the latest first. `totalCount` ignores `query` and `color`. */
export function useAnnotationList({ kind, query, color }: AnnotationFilters): {
  annotations: Annotation[];
  totalCount: number;
} {
  const chapters = useStoredEntries(annotationsStore);
  const isSearching = findQueryRejection(query) === null;
  const { data: matchesQuery } = usePackQuery(
    ['annotationMatcher', query],
    (packReader) => createAnnotationMatcher(packReader, query),
    {
      enabled: isSearching,
      keepsPreviousData: isSearching,
    },
  );

  const allAnnotations = Object.values(chapters)
    .flatMap((chapter): Annotation[] => chapter[kind])
    .sort(compareByRecency);
  const annotations = allAnnotations
    .filter((annotation) => !color || !('color' in annotation) || annotation.color === color)
    .filter((annotation) => !matchesQuery || matchesQuery(annotation));
  return { annotations, totalCount: allAnnotations.length };
}
