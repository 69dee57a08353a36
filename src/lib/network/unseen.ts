/** Both times come from the server's clock. A null `changedAt` means that nothing has happened yet. */
export function isUnseen(changedAt: number | null, seenAt = 0): boolean {
  return changedAt !== null && changedAt > seenAt;
}
