export type PickedDocument = { sizeBytes: number; readText(): Promise<string> };

/** Moves a file between the app and a location that the user chooses, such as a cloud drive. */
export type DocumentExchange = {
  /** Resolves when the share sheet closes. Neither platform reports whether the user saved the file. */
  shareJsonFile(fileName: string, text: string): Promise<void>;
  /** Offers files of every type. Resolves to null when the user cancels. */
  pickDocument(): Promise<PickedDocument | null>;
};
