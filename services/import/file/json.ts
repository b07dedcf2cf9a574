import type { PickedFile } from '@/services/device/picked-file';
import type { Pace } from '@/utils/pace';

import { checkSize, unreadable } from './unreadable';
import type { ZipEntry } from './zip';

const PIECE_BYTES = 2 ** 18;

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

/** Refuses text whose start shows that it is no JSON in UTF-8. Blank text may yet go on. */
export function checkJsonStart(text: string): void {
  // What Windows editors call "Unicode" reads as an unknown mark and a NUL beside each letter.
  if (/^\ufffd{0,2}\0?[\s[{]\0[\t-~]/.test(text)) throw unreadable('utf16');
  if (/^\s*[^\s[{]/.test(text)) throw unreadable('notJson');
}

function parseText(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    if (!/\S/.test(text)) throw unreadable('empty');
    checkJsonStart(text);
    throw unreadable(isClosed(text) ? 'brokenJson' : 'cutShort');
  }
}

/** Parses UTF-8 JSON, with or without a byte order mark, or says why it cannot. */
export function parseJson(bytes: Uint8Array): unknown {
  checkSize(bytes.length, 'json');
  return parseText(new TextDecoder().decode(bytes));
}

export async function readJsonFile(file: PickedFile, pace: Pace): Promise<unknown> {
  checkSize(file.sizeBytes, 'json');
  const text = await file.text();
  await pace.breathe();
  return parseText(text.startsWith('\ufeff') ? text.slice(1) : text);
}

/** A piece at a time, since on a phone the decoder is JavaScript and takes seconds. */
async function readText(entry: ZipEntry, pace: Pace): Promise<string> {
  const bytes = await entry.read(pace);
  const decoder = new TextDecoder();
  let text = '';
  for (let start = 0; start < bytes.length; start += PIECE_BYTES) {
    text += decoder.decode(bytes.subarray(start, start + PIECE_BYTES), { stream: true });
    await pace.breathe();
  }
  return text + decoder.decode();
}

export async function readJsonEntry(entry: ZipEntry, pace: Pace): Promise<unknown> {
  checkSize(entry.sizeBytes, 'json');
  return parseText(await readText(entry, pace));
}
