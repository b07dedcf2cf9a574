export type FileToShare = { uri: string; name: string; mimeType: string };

/** Hands a file to the user. Some apps go on reading it after the call has returned. */
export type ShareFile = (file: FileToShare) => Promise<{ mayStillBeRead: boolean }>;
