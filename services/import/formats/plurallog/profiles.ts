import type { ZipPlace } from '../../format';
import type { SourcePhoto } from '../../source-data';
import {
  asId,
  asNumber,
  asRow,
  asText,
  asTime,
  bundledPhoto,
  embeddedJson,
  fieldReader,
  type ForeignFile,
  isTrue,
  joinParagraphs,
  reportNoPhoto,
  type Row,
  sortedBy,
  splitList,
} from '../toolkit';

/** Flutter keeps a colour as one number, with alpha in its highest byte. */
function readColor(value: unknown): string | null {
  const argb = asNumber(value);
  return argb === null ? null : `#${(argb & 0xffffff).toString(16).padStart(6, '0')}`;
}

/** The path is the one on the old phone. The zip has the file under its last part. */
function readPhoto(member: Row, file: ForeignFile, place: ZipPlace | null): SourcePhoto | null {
  const name = asText(member.profileImagePath)?.split(/[\\/]/).at(-1);
  if (!name) return null;
  return (
    bundledPhoto(place, `stored_media/${name}`) ??
    reportNoPhoto(file.findings, member, place ? 'missing' : 'needsZip')
  );
}

export async function readProfiles(
  json: Row,
  file: ForeignFile,
  place: ZipPlace | null,
): Promise<void> {
  const { data } = file;
  const definitions = sortedBy(file.rows(json.customFieldDefs), (field) => field.sortOrder);
  const toFields = fieldReader(definitions, file);

  data.system = { name: asText(asRow(json.config).systemName) };
  data.members = await file.pace.map(file.memberRows(json.members), (member) => {
    const parent = asId(member.parentMemberId);
    file.leave('formatFindings.left.vaults', embeddedJson(member.vault));
    return {
      id: asId(member.id),
      name: asText(member.name),
      pronouns: asText(member.pronouns),
      roles: splitList(member.role),
      description: joinParagraphs([
        ...new Set([asText(member.description), asText(member.profileMarkdown)]),
      ]),
      color: readColor(member.color),
      photo: readPhoto(member, file, place),
      archived: isTrue(member.archived),
      createdAt: asTime(member.createdAt),
      fields: toFields(Object.entries(asRow(embeddedJson(member.customFields)))),
      lastFields: [
        { key: file.word('importedWords.labels.partOf'), value: parent && file.nameOf(parent) },
      ],
    };
  });

  const folders = sortedBy(file.rows(json.folders, 'groups'), (folder) => folder.sortOrder);
  data.groups = await file.pace.map(folders, (folder) => ({
    id: asId(folder.id),
    name: asText(folder.name),
    description: asText(folder.description),
    color: readColor(folder.colorValue),
    parent: asId(folder.parentFolderId),
    members: splitList(folder.memberIds),
  }));
}
