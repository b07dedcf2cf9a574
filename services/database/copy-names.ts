import { FOLDERS } from '@/services/device/file-store';
import { BACKUP_REASONS, type SavedCopy, SNAPSHOT_REASONS } from '@/types/backup';

// A copy's id is `<serial>_<time>_<reason>_clean_<checksum>`, and its file is `<id>.db`.
// Release 1 left out `clean`: the free pages of its copies can hold deleted text.

const CLEAN = 'clean';
const REASONS = [...BACKUP_REASONS, ...SNAPSHOT_REASONS].join('|');
const FILE_NAME = new RegExp(`^(\\d+_(\\d+)_(${REASONS})_(${CLEAN}_)?[0-9a-f]+)\\.db$`);

type Named = Pick<SavedCopy, 'reason' | 'createdAt'>;

export const copyPath = (id: string): string => `${FOLDERS.backups}/${id}.db`;
export const serialOf = ({ id }: SavedCopy): number => parseInt(id, 10);
export const mayHoldDeletedText = ({ id }: SavedCopy): boolean => !id.includes(CLEAN);

export function copyId(serial: number, { reason, createdAt }: Named, checksum: string): string {
  return [serial, Math.max(0, createdAt), reason, CLEAN, checksum].join('_');
}

/** Null for a file that is not a finished copy. */
export function parseCopyName(fileName: string): (Named & { id: string }) | null {
  const [, id, time, reason] = FILE_NAME.exec(fileName) ?? [];
  return id ? { id, reason: reason as Named['reason'], createdAt: Number(time) } : null;
}
