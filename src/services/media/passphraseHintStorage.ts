/** Keeps the hint of the latest backup. An empty string stands for no hint. */
export type PassphraseHintStorage = {
  readHint(): Promise<string>;
  writeHint(hint: string): Promise<void>;
};
