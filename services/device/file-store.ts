/** The app's own folder. Paths are relative, use `/`, and are never made from users' text. */
export interface FileStore {
  read(path: string): Promise<Uint8Array>;
  /** Makes missing folders. Pieces are written as they come, so a large file need not fit in memory. */
  write(path: string, content: Uint8Array | AsyncIterable<Uint8Array>): Promise<void>;
  /** Removes a file or a whole folder. A missing one is no error. */
  remove(path: string): Promise<void>;
  /** The files directly in a folder; none if it is missing. */
  list(folder: string): Promise<{ name: string; sizeBytes: number }[]>;
  /** The same without sizes, which is much quicker for a large folder. */
  names(folder: string): Promise<string[]>;
  /** Like `copy`, it makes missing folders and overwrites. */
  move(from: string, to: string): Promise<void>;
  copy(from: string, to: string): Promise<void>;
  /** Hexadecimal digits that change when the file does. Comparable only on the same platform. */
  checksum(path: string): Promise<string>;
  /** Removes the copies that pickers and image views keep outside this folder. */
  clearCaches(): Promise<void>;
  /** An address that an image view or the share sheet can open. */
  uri(path: string): Promise<string>;
}

/** Gives a picture as a small JPEG with no metadata. Rejects what is not a picture. */
export type ShrinkImage = (bytes: Uint8Array) => Promise<Uint8Array>;

/** The longest side of a stored photo in pixels, and its JPEG quality. */
export const PHOTO_FORMAT = { side: 512, quality: 0.8 } as const;

/** The size that a picture is shrunk to. A small one is never enlarged. */
export function shrunkSize(width: number, height: number): { width: number; height: number } {
  const scale = Math.min(1, PHOTO_FORMAT.side / Math.max(width, height));
  const scaled = (side: number): number => Math.max(1, Math.round(side * scale));
  return { width: scaled(width), height: scaled(height) };
}

/** The folders of the store. `temporary` is emptied at every launch. */
export const FOLDERS = {
  photos: 'photos',
  backups: 'backups',
  damaged: 'damaged',
  temporary: 'tmp',
} as const;
