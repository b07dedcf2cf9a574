/** A file from outside the app. Its size is known first, so that it can be refused unread. */
export interface PickedFile {
  sizeBytes: number;
  /** The bytes from `start` up to `end`; fewer if the file ends first. */
  read(start: number, end: number): Promise<Uint8Array>;
  /**
   * Only a phone has this, since its decoder for pieces is JavaScript: all of the file as UTF-8,
   * decoded by the system. A byte order mark may still lead. Null where the system cannot.
   */
  text?(): Promise<string | null>;
}

/** What the system's file picker gives. */
export interface ChosenFile extends PickedFile {
  name: string;
  /** Removes the app's copy, which may hold another app's tokens. Never touches the original. */
  discard(): void;
}

export function fileFromBytes(bytes: Uint8Array): PickedFile {
  return {
    sizeBytes: bytes.length,
    read: async (start, end) => bytes.subarray(start, end),
  };
}
