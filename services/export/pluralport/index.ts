import { strToU8 } from 'fflate';

import { MAX_BYTES, MEGABYTE } from '@/constants/file-limits';
import { i18n } from '@/locales/i18n';
import type { Context } from '@/services/context';
import { AppError } from '@/utils/app-error';
import { toBase64 } from '@/utils/base64';
import { Pace, type TaskOptions } from '@/utils/pace';

import { type Contents, readContents } from './contents';
import { documentText, hasPhoto, type MemberWithPhoto } from './document';
import { assetId } from './records';
import { TwinZip } from './twin-zip';

/** Packing the JSON is slow without a JIT, so it goes in slices with room to draw between. */
const SLICE_BYTES = 64 * 1024;

type Pieces = AsyncGenerator<Uint8Array>;

/** Porch writes no file that it could not read back. */
async function* withinLimit(pieces: Pieces, limit: number, pace: Pace): Pieces {
  let total = 0;
  for await (const piece of pieces) {
    total += piece.length;
    if (total > limit)
      throw new AppError('exporting.errors.tooLarge', { megabytes: limit / MEGABYTE });
    yield piece;
    await pace.breathe();
  }
}

async function* encoded(texts: AsyncIterable<string>, sliceBytes = Infinity): Pieces {
  for await (const text of texts) {
    const bytes = strToU8(text);
    for (let at = 0; at < bytes.length; at += sliceBytes) yield bytes.subarray(at, at + sliceBytes);
  }
}

/** Gives the function to call for each page of entries and each photo. */
function stepCounter({ entryPages, members }: Contents, pace: Pace): () => void {
  const steps = entryPages.length + members.filter(hasPhoto).length;
  let done = 0;
  return () => pace.progress(++done / steps);
}

/** One JSON document with the photos inside it. */
export async function* pluralPortJson(context: Context, options?: TaskOptions): Pieces {
  const pace = new Pace(options);
  const contents = await readContents(context, pace);
  const step = stepCounter(contents, pace);
  const inline = async ({ photoUri }: MemberWithPhoto): Promise<object> => {
    step();
    return { data_base64: toBase64(await context.files.read(photoUri)) };
  };
  yield* withinLimit(encoded(documentText(contents, inline, pace, step)), MAX_BYTES.json, pace);
}

// Apps disagree on where a photo lies: Sheaf and Prism look under `assets/`, others at `uri`.
function photoPaths(member: MemberWithPhoto): { uri: string; bundle_path: string } {
  const uri = `media/${assetId(member)}.jpg`;
  return { uri, bundle_path: `assets/${uri}` };
}

async function* zipPieces(context: Context, pace: Pace): Pieces {
  const contents = await readContents(context, pace);
  const step = stepCounter(contents, pace);
  const zip = new TwinZip();
  const document = encoded(documentText(contents, photoPaths, pace, step), SLICE_BYTES);
  yield* zip.add(
    ['pluralport.json', 'openplural.json'],
    withinLimit(document, MAX_BYTES.json, pace),
    1,
  );
  const readme = `${i18n.t('exporting.inFile.readme')}\n\n${i18n.t('exporting.inFile.leftOut')}\n`;
  yield* zip.add(['README.txt'], [strToU8(readme)], 1);
  for (const member of contents.members.filter(hasPhoto)) {
    const { uri, bundle_path } = photoPaths(member);
    yield* zip.add([bundle_path, uri], [await context.files.read(member.photoUri)], 0);
    step();
  }
  yield* zip.end();
}

/** The document under both of its names and each photo in both places, so that every app finds them. */
export function pluralPortZip(context: Context, options?: TaskOptions): Pieces {
  const pace = new Pace(options);
  return withinLimit(zipPieces(context, pace), MAX_BYTES.archive, pace);
}
