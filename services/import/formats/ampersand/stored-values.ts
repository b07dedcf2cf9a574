/** Files and maps are written one way in JSON and another in MessagePack. */
import type { SourcePhoto } from '../../source-data';
import { asInlinePhoto, asList, asRow } from '../toolkit';

export function mapEntries(stored: unknown): (readonly [unknown, unknown])[] {
  const map = asRow(stored);
  if (asRow(map._meta).type !== 'map') return Object.entries(map);
  return asList(map.value).map((pair) => [asList(pair)[0], asList(pair)[1]]);
}

export function storedPhoto(stored: unknown): SourcePhoto | null {
  const { value } = asRow(stored);
  if (ArrayBuffer.isView(value)) {
    // A copy, since what stores a photo may hand on its whole buffer: here, the whole file.
    return { sizeBytes: value.byteLength, read: () => new Uint8Array(value as Uint8Array) };
  }
  if (typeof value !== 'string') return asInlinePhoto(stored);
  return {
    sizeBytes: value.length,
    read: () => new Uint8Array(value.length).map((_, index) => value.charCodeAt(index)),
  };
}
