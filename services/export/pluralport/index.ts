import { strToU8 } from 'fflate';

import { MAX_BYTES, MEGABYTE } from '@/constants/file-limits';
import { i18n } from '@/locales/i18n';
import type { Context } from '@/services/context';
import { AppError } from '@/utils/app-error';
import { toBase64 } from '@/utils/base64';
import { Pace, type TaskOptions } from '@/utils/pace';
import { storedPhotoType } from '@/utils/photo-type';

import { encoded } from '../json-text';
import { type Contents, type PhotoOwner, readContents } from './contents';
import { documentText } from './document';
import { assetId } from './records';
import { TwinZip } from './twin-zip';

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

/** Gives the function to call for each page of entries and each photo. */
async function stepCounter({ reader, photoOwners }: Contents, pace: Pace): Promise<() => void> {
  return pace.inSteps((await reader.countPages(['front_entries'])) + photoOwners.length);
}

/** One JSON document with the photos inside it. */
export async function* pluralPortJson(context: Context, options?: TaskOptions): Pieces {
  const pace = new Pace(options);
  const contents = await readContents(context, pace);
  const step = await stepCounter(contents, pace);
  const inline = async ({ photoUri }: PhotoOwner): Promise<object> => {
    step();
    const photo = await context.files.read(photoUri);
    return { mime_type: storedPhotoType(photo).mediaType, data_base64: toBase64(photo) };
  };
  yield* withinLimit(encoded(documentText(contents, inline, pace, step)), MAX_BYTES.json, pace);
}

async function* zipPieces(context: Context, pace: Pace): Pieces {
  const contents = await readContents(context, pace);
  const step = await stepCounter(contents, pace);
  const zip = new TwinZip();
  const located = new Map<PhotoOwner, object>();
  for (const owner of contents.photoOwners) {
    const photo = await context.files.read(owner.photoUri);
    const { mediaType, ending } = storedPhotoType(photo);
    // Apps disagree on where a photo lies: Sheaf and Prism look under `assets/`, others at `uri`.
    const uri = `media/${assetId(owner)}.${ending}`;
    located.set(owner, { mime_type: mediaType, uri, bundle_path: `assets/${uri}` });
    yield* zip.addStored([`assets/${uri}`, uri], photo);
    step();
  }
  const document = encoded(documentText(contents, (owner) => located.get(owner)!, pace, step));
  yield* zip.addPacked(
    ['pluralport.json', 'openplural.json'],
    withinLimit(document, MAX_BYTES.json, pace),
  );
  const readme = `${i18n.t('exporting.inFile.readme')}\n\n${i18n.t('exporting.inFile.leftOut')}\n`;
  yield* zip.addStored(['README.txt'], strToU8(readme));
  yield* zip.end();
}

/** The document under both of its names and each photo in both places, so that every app finds them. */
export function pluralPortZip(context: Context, options?: TaskOptions): Pieces {
  const pace = new Pace(options);
  return withinLimit(zipPieces(context, pace), MAX_BYTES.archive, pace);
}
