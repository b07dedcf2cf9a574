import { getBOMEncoding, TextDecoder } from '@exodus/bytes/encoding-lite.js';

import { fileFromBytes } from '@/services/device/picked-file';
import { Pace } from '@/utils/pace';

import { type Content, contentOf, readHead, verify, verifyIfSuspect } from './content';
import { JsonReader } from './json-reader';
import { checkSize, isUnreadable, unreadable } from './unreadable';

/** An engine frees short strings almost at once, and long ones only at a cost. */
const DECODED_BYTES = 2 ** 14;

/** UTF-8, or the UTF-16 of Notepad and PowerShell. JSON starts in ASCII, where that has a NUL. */
export function decoderFor(head: Uint8Array): InstanceType<typeof TextDecoder> {
  const unmarked = head[0] === 0 ? 'utf-16be' : head[1] === 0 ? 'utf-16le' : 'utf-8';
  return new TextDecoder(getBOMEncoding(head) ?? unmarked);
}

/** Whether text that starts like this may be a JSON list or object. Blank text may yet go on. */
export function mayBeJson(start: string): boolean {
  return /^\s*([[{]|$)/.test(start);
}

async function* decodePieces(content: Content, pace: Pace): AsyncGenerator<string> {
  const decoder = decoderFor(await readHead(content, pace));
  for await (const piece of content.pieces(pace)) {
    for (let at = 0; at < piece.length; at += DECODED_BYTES)
      yield decoder.decode(piece.subarray(at, at + DECODED_BYTES), { stream: true });
  }
  yield decoder.decode();
}

/** For a document that is kept whole anyway, so that a phone's system may decode it in one go. */
async function* decodeDocument(content: Content, pace: Pace): AsyncGenerator<string> {
  const isUtf8 = decoderFor(await readHead(content, pace)).encoding === 'utf-8';
  const text = isUtf8 && (await content.file?.text?.());
  if (text) yield text;
  else yield* decodePieces(content, pace);
}

/** A reader of JSON, with or without a byte order mark, that holds little of it at a time. */
export function openJson(content: Content, pace: Pace): JsonReader {
  return new JsonReader(decodePieces(content, pace), pace);
}

/** A flipped bit in an archive often breaks the JSON before the checksum is reached. */
export async function blamingDamage<T>(content: Content, pace: Pace, work: Promise<T>): Promise<T> {
  try {
    return await work;
  } catch (error) {
    if (!content.file && isUnreadable(error, 'brokenJson', 'cutShort')) await verify(content, pace);
    throw error;
  }
}

export type LongListReading = { key: string; condense(item: unknown): unknown };

async function readObject(reader: JsonReader, longLists: LongListReading[]): Promise<unknown> {
  const entries: [string, unknown][] = [];
  for await (const key of reader.keys()) {
    const condense = longLists.find((list) => list.key === key)?.condense;
    if (condense && (await reader.peek()) === '[') {
      const items: unknown[] = [];
      for await (const batch of reader.batches())
        batch.forEach((item) => items.push(condense(item)));
      entries.push([key, items]);
    } else {
      entries.push([key, await reader.value()]);
    }
  }
  return Object.fromEntries(entries);
}

async function readAll(reader: JsonReader, longLists: LongListReading[]): Promise<unknown> {
  const first = await reader.peek();
  if (!first) throw unreadable('empty');
  if (!mayBeJson(first)) throw unreadable('notJson');
  const json = await (first === '{' ? readObject(reader, longLists) : reader.value());
  if (await reader.peek()) throw unreadable('brokenJson');
  return json;
}

/** The whole document of a file or a zip's entry, within the limits, or why it cannot be read. */
export async function readJsonEntry(
  content: Content,
  pace: Pace,
  longLists: LongListReading[] = [],
): Promise<unknown> {
  checkSize(content.sizeBytes, 'json');
  await verifyIfSuspect(content, pace);
  const reader = new JsonReader(decodeDocument(content, pace), pace);
  return blamingDamage(content, pace, readAll(reader, longLists));
}

export function parseJson(bytes: Uint8Array, pace = new Pace()): Promise<unknown> {
  return readJsonEntry(contentOf(fileFromBytes(bytes)), pace);
}
