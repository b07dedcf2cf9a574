import type { Zip } from '../../file/zip';
import type { SourceData } from '../../source-data';

/** Named by the row's `_id`, always with `.png`, though the bytes may be a JPEG. */
const PHOTO_NAME = /^([A-Za-z0-9-]+)\.(?:png|jpe?g)$/i;
/** Five letters were PluralKit's ids; most others are longer than a camera's or a person's name. */
const ID_LIKE = /^(?:[a-z]{5,6}|[A-Za-z0-9]{16,})$/;

type Photos = NonNullable<SourceData['photoStep']>;

/** Goes by base name alone, since people unpack the photos and zip them again. */
export function photosIn(zip: Zip): Photos {
  return zip.entries.flatMap((entry) => {
    const member = PHOTO_NAME.exec(entry.baseName)?.[1];
    return member ? [{ member, photo: entry }] : [];
  });
}

/** Old accounts' ids can be of any length, so a zip of nothing else counts too, and an empty one. */
export function isPhotoZip(zip: Zip): boolean {
  const photos = photosIn(zip);
  return photos.length === zip.entries.length || photos.some(({ member }) => ID_LIKE.test(member));
}
