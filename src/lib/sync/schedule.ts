const SYNC_INTERVAL_MS = 24 * 60 * 60 * 1000;

/** A `checkedAt` in the future means that the clock was set back, and does not postpone the check. */
export function isSyncDue(checkedAt: string | null, now: Date): boolean {
  if (checkedAt === null) return true;
  const elapsedMs = now.getTime() - Date.parse(checkedAt);
  return elapsedMs < 0 || elapsedMs >= SYNC_INTERVAL_MS;
}
