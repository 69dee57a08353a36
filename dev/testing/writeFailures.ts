/**
 * Simulates a kill or a full disk: of all the writes that pass through the returned wrapper, the first
 * `successCount` succeed and every later one rejects.
 */
function createWriteLimiter(successCount) {
  const limiter = {
    attemptCount: 0,
    wrapWrite:
      (write) =>
      async (...args) => {
        if (limiter.attemptCount++ >= successCount) throw new Error('injected write failure');
        return write(...args);
      },
  };
  return limiter;
}

/** Writes a batch row by row, so that a failure can leave it half written, as on iOS. */
export function limitKeyValueWrites(storage, { wrapWrite }) {
  const setItem = wrapWrite(storage.setItem);
  const removeItem = wrapWrite(storage.removeItem);
  return {
    ...storage,
    setItem,
    removeItem,
    multiSet: (rows) => Promise.all(rows.map((row) => setItem(...row))),
    multiRemove: (keys) => Promise.all(keys.map((key) => removeItem(key))),
  };
}

export function limitFileWrites(fileStorage, { wrapWrite }) {
  return {
    ...fileStorage,
    moveFile: wrapWrite(fileStorage.moveFile),
    removeFile: wrapWrite(fileStorage.removeFile),
    async openAppender(path) {
      const appender = await wrapWrite(fileStorage.openAppender)(path);
      return { ...appender, appendBytes: wrapWrite(appender.appendBytes) };
    },
  };
}

/** Runs `scenario` with a failure at its first write, its second and so on, and last with none. */
export async function collectOutcomesByFailedWrite(scenario) {
  const outcomes = [];
  for (let successCount = 0; ; successCount++) {
    const limiter = createWriteLimiter(successCount);
    outcomes.push(await scenario(limiter));
    if (limiter.attemptCount <= successCount) return outcomes;
  }
}
