export type BackupFailure =
  | 'empty'
  | 'tooLarge'
  | 'unreadable'
  | 'notBackup'
  | 'corrupt'
  | 'newerVersion'
  | 'unsupportedIterations'
  | 'decryption';

export class BackupError extends Error {
  constructor(
    readonly failure: BackupFailure,
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
  }
}
