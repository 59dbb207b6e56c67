export interface KeyValueStorage {
  /** One value per key, in the same order; `null` for an absent key. */
  getItems(keys: readonly string[]): Promise<(string | null)[]>;
  setItem(key: string, value: string): Promise<void>;
  removeItems(keys: readonly string[]): Promise<void>;
  listKeys(): Promise<readonly string[]>;
}

export interface StoredFile {
  path: string;
  sizeBytes: number;
}

/** Paths are relative to the documents directory, which iOS may move. */
export interface FileStorage {
  /**
   * Creates the parent directories and resolves with the size in bytes. After
   * an error status, a stall or an incomplete body, it rejects and leaves no
   * file at `path`.
   */
  downloadFile(url: string, path: string): Promise<number>;
  /** Recursive. Empty for an absent directory. */
  listFiles(directory: string): Promise<StoredFile[]>;
  /** Deletes a file or a directory tree. An absent path is not an error. */
  deletePath(path: string): Promise<void>;
  /** A URI that images, maps and the audio player can load. */
  getUri(path: string): string;
  getFreeBytes(): Promise<number>;
}
