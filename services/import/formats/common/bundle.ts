import { AppError } from '@/utils/app-error';
import { Cancelled, type Pace } from '@/utils/pace';

import { readJsonEntry } from '../../file/json';
import type { Findings } from '../../findings';
import type { ZipPlace } from '../../format';
import type { SourcePhoto } from '../../source-data';
import { asRow, asText, type Row } from '../../values';

/** The zip's entry at a path that a document gives, if it has any bytes. */
export function bundledPhoto(place: ZipPlace | null, path: unknown): SourcePhoto | undefined {
  const name = asText(path)?.replace(/^\.\//, '');
  const entry = name ? place?.zip.at(place.folder + name) : undefined;
  return entry?.sizeBytes ? entry : undefined;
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
    findings.notBroughtOver('importing.left.linkedImages', 1, 'photos');
  } else if (why === 'needsZip') {
    findings.notBroughtOver('formatNotes.left.photosInZip', 1, 'photos');
    findings.notice('formatNotes.notices.chooseZip');
  } else {
    const name = asText(member.name);
    findings.skipped('photos', 'importing.skipped.photoMissing', 1, ...(name ? [name] : []));
  }
  return null;
}

/** The `manifest.json` in a folder. No reader depends on it, so a broken one reads as empty. */
export async function readManifest(place: ZipPlace | null, pace: Pace): Promise<Row> {
  const entry = place?.zip.at(`${place.folder}manifest.json`);
  try {
    return asRow(entry && (await readJsonEntry(entry, pace)));
  } catch (error) {
    if (error instanceof Cancelled || !(error instanceof AppError)) throw error;
    return {};
  }
}
