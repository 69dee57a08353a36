import { database } from './database';

const EMULATOR_LOCK_ERROR = 'Transaction is invalid or closed';

/**
 * The emulator can report a transaction that lost a lock as INVALID_ARGUMENT. Firestore reports contention as
 * ABORTED, which the SDK retries, so this makes `runTransaction` retry the emulator's error too.
 */
export function retryEmulatorLockErrors() {
  const runTransaction = database.runTransaction.bind(database);
  jest.spyOn(database, 'runTransaction').mockImplementation(async (...parameters) => {
    try {
      return await runTransaction(...parameters);
    } catch (error) {
      if (!error.message.includes(EMULATOR_LOCK_ERROR)) throw error;
      return database.runTransaction(...parameters);
    }
  });
}
