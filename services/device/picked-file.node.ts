import { closeSync, openSync, readSync } from 'node:fs';
import { stat } from 'node:fs/promises';

import type { PickedFile } from './picked-file';

export async function fileFromPath(path: string): Promise<PickedFile> {
  const { size } = await stat(path);
  return {
    sizeBytes: size,
    async read(start, end) {
      const bytes = new Uint8Array(Math.max(0, Math.min(end, size) - start));
      const handle = openSync(path, 'r');
      try {
        return bytes.subarray(0, readSync(handle, bytes, 0, bytes.length, start));
      } finally {
        closeSync(handle);
      }
    },
  };
}
