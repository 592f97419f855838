export interface PickedFile {
  readonly sizeBytes: number;
  /** The contents as UTF-8. A byte-order mark is not removed. */
  text(): Promise<string>;
}

/** Android's own pickers, so that the launcher needs no storage permission. */
export interface FilesPort {
  /** False when the user cancels. */
  save(fileName: string, text: string): Promise<boolean>;
  /** Null when the user cancels. */
  pick(): Promise<PickedFile | null>;
}
