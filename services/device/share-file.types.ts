export type FileToShare = { uri: string; name: string; mimeType: string };

/** Hands a file to the user. */
export type ShareFile = (file: FileToShare) => Promise<{
  /** Some apps go on reading it after the call has returned. */
  mayStillBeRead: boolean;
  /** Left out where the system does not say whether the file went anywhere. */
  outcome?: 'saved' | 'cancelled';
}>;
