import { getDocumentAsync } from 'expo-document-picker';

import { MEGABYTE } from '@/constants/file-limits';

import type { ChosenFile } from './picked-file';

/** A browser reads the original in place, so there is no copy to remove. */
export async function chooseFile(): Promise<ChosenFile | null> {
  const asset = (await getDocumentAsync({ base64: false })).assets?.[0];
  if (!asset?.file) return null;
  const { file, name, uri } = asset;
  const read: ChosenFile['read'] = async (start, end) =>
    new Uint8Array(await file.slice(start, end).arrayBuffer());
  return {
    name,
    sizeBytes: file.size,
    read,
    // `file.text()` would decode a large file in one go, and hold up the page.
    async text() {
      const decoder = new TextDecoder();
      let text = '';
      for (let start = 0; start < file.size; start += MEGABYTE) {
        text += decoder.decode(await read(start, start + MEGABYTE), { stream: true });
      }
      return text + decoder.decode();
    },
    discard: () => URL.revokeObjectURL(uri),
  };
}
