import { z } from 'zod';

export const MAX_POSITION_COUNT = 200;

/** Longer than a sermon or a phone call, and shorter than the time until a prayer is prayed again. */
const PRAYER_POSITION_TTL_MS = 3 * 60 * 60 * 1000;

const readingPositionSchema = z.object({
  documentId: z.string(),
  blockIndex: z.int().positive(),
  savedAt: z.iso.datetime(),
});

/** Most recent first. */
export const readingPositionsSchema = z.array(readingPositionSchema);

export type ReadingPosition = z.infer<typeof readingPositionSchema>;

/** A `blockIndex` of 0 removes the document's entry. The least recent entry is evicted past the limit. */
export function recordPosition(positions: ReadingPosition[], position: ReadingPosition): ReadingPosition[] {
  const otherPositions = positions.filter(({ documentId }) => documentId !== position.documentId);
  if (position.blockIndex === 0) return otherPositions;
  return [position, ...otherPositions].slice(0, MAX_POSITION_COUNT);
}

export function findResumeIndex(
  positions: ReadingPosition[],
  { documentId, isPrayer }: { documentId: string; isPrayer?: boolean },
  now: Date,
): number {
  const position = positions.find((candidate) => candidate.documentId === documentId);
  if (!position) return 0;

  const isExpired = isPrayer && now.getTime() - Date.parse(position.savedAt) > PRAYER_POSITION_TTL_MS;
  return isExpired ? 0 : position.blockIndex;
}
