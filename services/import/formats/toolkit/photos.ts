import { AppError } from '@/utils/app-error';
import { Cancelled, type Pace } from '@/utils/pace';

import { readJsonEntry } from '../../file/json';
import type { Findings } from '../../findings';
import type { ZipPlace } from '../../format';
import type { SourcePhoto } from '../../source-data';
import { asRow, asText, base64Photo, type Row } from '../../values';

/** The zip's entry at a path that a document gives, if it has any bytes. */
export function bundledPhoto(place: ZipPlace | null, path: unknown): SourcePhoto | undefined {
  const name = asText(path)?.replace(/^\.\//, '');
  const entry = name ? place?.zip.at(place.folder + name) : undefined;
  return entry?.sizeBytes ? entry : undefined;
}

/** A photo from a base64 data URI or bare base64. Null for anything else, such as a link. */
export function asInlinePhoto(value: unknown): SourcePhoto | null {
  if (typeof value !== 'string') return null;
  const text = value.slice(/^data:[^,]{0,200};base64,/i.exec(value)?.[0].length ?? 0);
  return /^[A-Za-z0-9+/=\s]{16,}$/.test(text.slice(0, 200)) ? base64Photo(text) : null;
}

export function isLink(address: unknown): boolean {
  return /^https?:\/\//i.test(asText(address) ?? '');
}

/** Says why a photo that the document names gave no bytes. */
export function reportNoPhoto(
  findings: Findings,
  member: Row,
  why: 'link' | 'needsZip' | 'missing',
): null {
  if (why === 'link') {
    findings.notBroughtOver('formatFindings.left.linkedImages', 1, 'photos');
  } else if (why === 'needsZip') {
    findings.notBroughtOver('formatFindings.left.photosInZip', 1, 'photos');
    findings.notice('formatFindings.notices.chooseZip');
  } else {
    const name = asText(member.name);
    findings.skipped('photos', 'importing.skipped.photoMissing', 1, ...(name ? [name] : []));
  }
  return null;
}

/** A JSON file beside the document. No reader depends on one, so a broken one reads as empty. */
export async function readManifest(
  place: ZipPlace | null,
  pace: Pace,
  path = 'manifest.json',
): Promise<Row> {
  const entry = place?.zip.at(place.folder + path);
  try {
    return asRow(entry && (await readJsonEntry(entry, pace)));
  } catch (error) {
    if (error instanceof Cancelled || !(error instanceof AppError)) throw error;
    return {};
  }
}
