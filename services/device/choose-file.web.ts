import { getDocumentAsync } from 'expo-document-picker';

import type { ChosenFile } from './picked-file';

/** A browser reads the original in place, so there is no copy to remove. */
export async function chooseFile(): Promise<ChosenFile | null> {
  const asset = (await getDocumentAsync({ base64: false })).assets?.[0];
  if (!asset?.file) return null;
  const { file, name, uri } = asset;
  return {
    name,
    sizeBytes: file.size,
    read: async (start, end) => new Uint8Array(await file.slice(start, end).arrayBuffer()),
    discard: () => URL.revokeObjectURL(uri),
  };
}
