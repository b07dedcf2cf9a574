import type { ZipPlace } from '../../format';
import type { SourcePhoto } from '../../source-data';
import {
  asId,
  asRows,
  bundledPhoto,
  type ForeignFile,
  isLink,
  readManifest,
  reportNoPhoto,
  type Row,
} from '../toolkit';

/** Gives the function that finds a member's or the system's picture in a `.our` zip. */
export async function photoFinder(
  file: ForeignFile,
  place: ZipPlace | null,
): Promise<(owner: Row) => SourcePhoto | null> {
  const byOwner = new Map<string | null, SourcePhoto | undefined>();
  const index = await readManifest(place, file.pace, 'image_assets/index.json');
  const avatars = asRows(index.assets).filter(({ role }) => role === 'avatar');
  for (const asset of avatars) {
    const owner = asId(asset.ownerId);
    const photo = bundledPhoto(place, asset.localPath);
    if (photo && (asset.isPrimary === true || !byOwner.has(owner))) byOwner.set(owner, photo);
  }
  for (const entry of place?.zip.entries ?? []) {
    if (/(^|\/)avatars\/$/.test(entry.folder)) {
      byOwner.set(entry.baseName.replace(/\.\w+$/, ''), entry);
    }
  }

  return (owner) => {
    const photo = byOwner.get(asId(owner.id));
    if (photo) return photo;
    if (isLink(owner.avatarUrl)) return reportNoPhoto(file.findings, owner, 'link');
    // A path on the old phone.
    if (!owner.localAvatarPath) return null;
    return reportNoPhoto(file.findings, owner, place ? 'missing' : 'needsZip');
  };
}
