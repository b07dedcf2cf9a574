import type { Pace } from '@/utils/pace';

import { type Content, verifyIfSuspect } from './content';
import { blamingDamage, openJson } from './json';
import type { JsonReader } from './json-reader';
import { checkSize, unreadable } from './unreadable';
import type { Format, Reading, ZipPlace } from '../format';
import type { Row } from '../values';

/**
 * A JSON object whose keys can be asked for in any order. Asked for in the file's order, a long
 * list is never held whole. What is passed on the way to a key is kept, within the limit for JSON.
 */
export class JsonDocument {
  private readonly kept: Map<string, unknown>;
  private readonly stream: { reader: JsonReader; keys: AsyncIterator<string> } | null = null;
  private keptCharacters = 0;

  constructor(
    private readonly source: { content: Content } | { parsed: Row },
    pace: Pace,
  ) {
    this.kept = new Map('parsed' in source ? Object.entries(source.parsed) : []);
    if ('content' in source) {
      const reader = openJson(source.content, pace);
      this.stream = { reader, keys: reader.keys() };
    }
  }

  /** The same document from its start, for what was too large to keep the first time. */
  again(pace: Pace): JsonDocument {
    return new JsonDocument(this.source, pace);
  }

  async value(key: string): Promise<unknown> {
    const reader = await this.seek(key);
    if (reader) await this.keep(key, reader);
    return this.kept.get(key);
  }

  /** A list's items, some at a time and only once. A value that is no list is left for `value`. */
  async *batches(key: string): AsyncGenerator<readonly unknown[]> {
    const reader = await this.seek(key);
    if (reader && (await reader.peek()) === '[') {
      yield* reader.batches();
    } else {
      if (reader) await this.keep(key, reader);
      const list = this.kept.get(key);
      if (!Array.isArray(list)) return;
      yield list;
    }
    this.kept.set(key, []);
  }

  /** Every key, with the lists already read as empty. Only this proves the file whole. */
  async readToEnd(): Promise<Row> {
    await this.seek(null);
    if (await this.stream?.reader.peek()) throw unreadable('brokenJson');
    return Object.fromEntries(this.kept);
  }

  /** The reader, standing before the key's value. Null if the key was passed, or is missing. */
  private async seek(wanted: string | null): Promise<JsonReader | null> {
    if (!this.stream || (wanted !== null && this.kept.has(wanted))) return null;
    const { reader, keys } = this.stream;
    for (let key = await keys.next(); !key.done; key = await keys.next()) {
      if (key.value === wanted) return reader;
      await this.keep(key.value, reader);
    }
    return null;
  }

  private async keep(key: string, reader: JsonReader): Promise<void> {
    const start = reader.position - this.keptCharacters;
    const check = (): void => checkSize((this.keptCharacters = reader.position - start), 'json');
    this.kept.set(key, await reader.value(check));
    check();
  }
}

/** Hands a content to a format that reads it in pieces, within the limits. */
export async function readStreamed<Result>(
  content: Content,
  { read, hasNoSizeLimit }: NonNullable<Format<Result>['streamed']>,
  reading: Reading,
  place: ZipPlace | null,
): Promise<Result> {
  const { pace } = reading;
  if (!hasNoSizeLimit) checkSize(content.sizeBytes, 'json');
  await verifyIfSuspect(content, pace);
  return blamingDamage(content, pace, read(new JsonDocument({ content }, pace), reading, place));
}
