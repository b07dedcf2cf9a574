/** The app's own folder. Paths are relative, use `/`, and are never made from users' text. */
export interface FileStore {
  read(path: string): Promise<Uint8Array>;
  /** Makes missing folders. Pieces are written as they come, so a large file need not fit in memory. */
  write(path: string, content: Uint8Array | AsyncIterable<Uint8Array>): Promise<void>;
  /** Removes a file or a whole folder. A missing one is no error. */
  remove(path: string): Promise<void>;
  /** The files directly in a folder; none if it is missing. */
  list(folder: string): Promise<{ name: string; sizeBytes: number }[]>;
  move(from: string, to: string): Promise<void>;
  /** An address that an image view or the share sheet can open. */
  uri(path: string): Promise<string>;
}

/** Gives a picture as a small JPEG with no metadata. Rejects what is not a picture. */
export type ShrinkImage = (bytes: Uint8Array) => Promise<Uint8Array>;
