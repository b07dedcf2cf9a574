import type { Zip } from '../../file/zip';
import type { SourceData } from '../../source-data';

/** Named by the row's `_id`, always with `.png`, though the bytes may be a JPEG. */
const PHOTO_NAME = /^([A-Za-z0-9-]+)\.(?:png|jpe?g)$/i;
/** An account's id is longer than any member's: 64 hex digits, or Firebase's 28 characters. */
const ACCOUNT_ID = /^(?:[0-9a-f]{64}|[A-Za-z0-9]{28})$/;
/** MongoDB's ids, and the older random ones, which change case as no camera's or person's name does. */
const SURE_ID = /^(?:[0-9a-f]{24}|[0-9a-f]{64}|(?=(?:.*?[a-z\d][A-Z]){2})[A-Za-z0-9]{8,28})$/;
/** Members who came from PluralKit kept its ids, which "beach" would pass for too. */
const PLURALKIT_ID = /^[a-z]{5}$/;

/** Goes by base name alone, since people unpack the photos and zip them again. */
function photosIn(zip: Zip): NonNullable<SourceData['photoStep']> {
  return zip.entries.flatMap((entry) => {
    const member = PHOTO_NAME.exec(entry.baseName)?.[1];
    return member ? [{ member, photo: entry }] : [];
  });
}

/** Whether its pictures are named by ids, as holiday photos are not. */
export function isPhotoZip(zip: Zip): boolean {
  const named = zip.entries.filter(({ baseName }) => baseName.endsWith('.png'));
  const names = named.map(({ baseName }) => baseName.slice(0, -'.png'.length));
  if (names.some((name) => SURE_ID.test(name))) return true;
  return (
    names.length > 2 &&
    names.length === zip.entries.length &&
    names.every((name) => PLURALKIT_ID.test(name)) &&
    // Random letters are mostly consonants; words are not.
    /[^aeiouy ]{4}/.test(names.join(' '))
  );
}

/** Adds the zip's photos. Without the data file, the account's own is known by the form of its id. */
export function addPhotos(data: SourceData, zip: Zip, accountId: string | null): void {
  const photos = photosIn(zip);
  const own = photos.filter(({ member }) =>
    accountId ? member === accountId : ACCOUNT_ID.test(member),
  );
  const ofSystem = own.length === 1 ? own[0] : undefined;
  data.system.photo = ofSystem?.photo;
  if (photos.length > 0) data.photoStep = photos.filter((photo) => photo !== ofSystem);
}
