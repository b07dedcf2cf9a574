import { strFromU8 } from 'fflate';

import type { Pace } from '@/utils/pace';

import { type Content, readHead } from './content';
import { decoderFor, mayBeJson, readJsonEntry } from './json';
import type { Format } from '../format';
import { FORMATS } from '../formats';
import type { ReadFile } from '../incoming';
import { isRow } from '../values';

const WRAPPERS = {
  // The start of a zip with entries, and of an empty one.
  zip: ['PK\x03\x04', 'PK\x05\x06'],
  gzip: ['\x1f\x8b'],
  age: ['age-encryption.org/v1\n'],
};
type Wrapper = keyof typeof WRAPPERS;

export type Identity =
  | { kind: Wrapper | 'json' | 'empty' | 'notJson'; format?: undefined }
  | { kind: 'binary' | 'streamed'; format: Format<ReadFile> };

/** What a content is, by its first bytes alone: a video picked by mistake is not read through. */
export async function identify(content: Content, pace: Pace): Promise<Identity> {
  const head = await readHead(content, pace);
  if (head.length === 0) return { kind: 'empty' };
  const magic = strFromU8(head, true);
  for (const kind of Object.keys(WRAPPERS) as Wrapper[]) {
    if (WRAPPERS[kind].some((start) => magic.startsWith(start))) return { kind };
  }
  const binary = FORMATS.find((format) => format.binary?.matches(head));
  if (binary) return { kind: 'binary', format: binary };

  const start = decoderFor(head).decode(head);
  if (!mayBeJson(start)) return { kind: 'notJson' };
  const streamed = FORMATS.find((format) => format.streamed?.matches(start));
  return streamed ? { kind: 'streamed', format: streamed } : { kind: 'json' };
}

export function formatOfJson(json: unknown): Format<ReadFile> | undefined {
  return isRow(json) ? FORMATS.find((format) => format.json?.matches(json)) : undefined;
}

/** A whole document, with its long list condensed by the format that it turns out to be of. */
export async function readDocument(content: Content, pace: Pace): Promise<unknown> {
  const condensedBy = new Set<Format<ReadFile>>();
  const longLists = FORMATS.flatMap((format) => {
    const list = format.json?.longList?.();
    if (!list) return [];
    const condense = (item: unknown): unknown => {
      const condensed = list.condense(item);
      if (condensed !== item) condensedBy.add(format);
      return condensed;
    };
    return { key: list.key, condense };
  });
  const json = await readJsonEntry(content, pace, longLists);
  const isMistaken = [...condensedBy].some((format) => format !== formatOfJson(json));
  return isMistaken ? readJsonEntry(content, pace) : json;
}
