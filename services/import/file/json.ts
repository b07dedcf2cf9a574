import type { PickedFile } from '@/services/device/picked-file';
import type { Pace } from '@/utils/pace';

import { checkSize, unreadable } from './unreadable';
import type { ZipEntry } from './zip';

/** Whether every string and bracket that opens also closes. Only asked of text that did not parse. */
function isClosed(text: string): boolean {
  let depth = 0;
  let inString = false;
  const marks = /\\[^]|["[\]{}]/g;
  for (let found; (found = marks.exec(text));) {
    const [mark] = found;
    if (mark === '"') inString = !inString;
    else if (!inString && mark.length === 1) depth += mark === '{' || mark === '[' ? 1 : -1;
  }
  return !inString && depth <= 0;
}

export function startsLikeJson(text: string): boolean {
  return /^\s*[[{]/.test(text);
}

function parseText(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    if (!/\S/.test(text)) throw unreadable('empty');
    if (!startsLikeJson(text)) throw unreadable('notJson');
    throw unreadable(isClosed(text) ? 'brokenJson' : 'cutShort');
  }
}

/** Parses UTF-8 JSON, with or without a byte order mark, or says why it cannot. */
export function parseJson(bytes: Uint8Array): unknown {
  checkSize(bytes.length, 'json');
  return parseText(new TextDecoder().decode(bytes));
}

// A function of its own, so that nothing refers to the bytes any more while the text is parsed.
async function readText(readBytes: () => Promise<Uint8Array>): Promise<string> {
  return new TextDecoder().decode(await readBytes());
}

async function readJson(
  sizeBytes: number,
  readBytes: () => Promise<Uint8Array>,
  pace: Pace,
): Promise<unknown> {
  checkSize(sizeBytes, 'json');
  const text = await readText(readBytes);
  await pace.breathe();
  return parseText(text);
}

export function readJsonFile(file: PickedFile, pace: Pace): Promise<unknown> {
  return readJson(file.sizeBytes, () => file.read(0, file.sizeBytes), pace);
}

export function readJsonEntry(entry: ZipEntry, pace: Pace): Promise<unknown> {
  return readJson(entry.sizeBytes, () => entry.read(pace), pace);
}
