import { paletteColor } from '@/constants/palette';
import { i18n } from '@/locales/i18n';
import type { CustomField } from '@/types/model';

import type { IncomingMember } from '../incoming';
import { comparable } from '../names';
import type { SourceMember } from '../source-data';
import { joinList } from '../values';
import type { Job } from './job';
import { contentKey, idKey, KeyMaker } from './keys';
import { longText, repairName, shortText, storable } from './text';

type OurField = 'fullName' | 'displayName' | 'birthday' | 'age' | 'tags' | 'proxyTags';

function customFieldsOf(member: SourceMember, fullName: string | null): CustomField[] {
  const fields: CustomField[] = [];
  const add = (label: string, text: string | null | undefined): void => {
    const value = longText(text);
    if (value === null) return;
    const key = shortText(label) ?? i18n.t('importedWords.names.unnamed');
    fields.push({ key, value, order: fields.length });
  };
  const addOurs = (name: OurField, text: string | null | undefined): void => {
    if (!text) return;
    const label = i18n.t(`importedWords.fields.${name}`);
    if (!fields.some(({ key, value }) => key === label && value === text)) add(label, text);
  };

  member.fields?.forEach(({ key, value }) => add(key, value));
  addOurs('fullName', fullName);
  addOurs('displayName', member.displayName);
  addOurs('birthday', member.birthday);
  addOurs('age', member.age);
  addOurs('tags', joinList(member.tags ?? []));
  addOurs('proxyTags', joinList(member.proxyTags ?? []));
  member.lastFields?.forEach(({ key, value }) => add(key, value));
  return fields;
}

/** The file's members, and the answer to "who is this id?" for every other record. */
export class Roster {
  readonly members: IncomingMember[] = [];
  /** What each member says of their own groups, by their place in `members`. */
  readonly groupsOf: (string[] | undefined)[] = [];
  private readonly places = new Map<string, number>();
  /** Apart from `places`: a placeholder holds history and chat, and joins no group or vote. */
  private readonly placeholders = new Map<string, number>();
  /** Deleted in the source, and so far named by nothing. */
  private readonly waiting = new Map<string, { member: SourceMember; key: string }>();

  private constructor(private readonly job: Job) {}

  static async of(job: Job): Promise<Roster> {
    const { data, pace } = job;
    const roster = new Roster(job);
    const keys = new KeyMaker<SourceMember>(job, 'members', data.members, ({ name }) =>
      contentKey(comparable(name ?? '')),
    );
    await pace.each(data.members, (member, index) => {
      const key = keys.keyFor(member, index);
      if (key === null) return;
      if (!member.deleted) roster.add(member, key);
      else roster.waiting.set(member.id ?? key, { member, key });
    });
    return roster;
  }

  /** Their place, or null when the file has no such member. */
  find(id: string | null | undefined): number | null {
    if (!id) return null;
    const place = this.places.get(id);
    if (place !== undefined) return place;
    const deleted = this.waiting.get(id);
    this.waiting.delete(id);
    return deleted ? this.add(deleted.member, deleted.key) : null;
  }

  /** Like `find`, for a mention that is no reason to bring a deleted member over. */
  findPresent(id: string): number | null {
    return this.places.get(id) ?? null;
  }

  findOrPlaceholder(id: string): number {
    const known = this.find(id) ?? this.placeholders.get(id);
    if (known !== undefined) return known;
    this.job.findings.repaired('members', 'importing.repaired.placeholder');
    // The key that the member would have, so one who came with an earlier file gets their history.
    const key = idKey(this.job.data, id) ?? contentKey('missing', id);
    const name = i18n.t('importedWords.names.unknownMember');
    const place = this.add({ id: null, name, archived: true }, key);
    this.placeholders.set(id, place);
    return place;
  }

  /** The member of a front entry or a message, if it names anyone. */
  findNamed(id: string | null): number | null {
    return id ? this.findOrPlaceholder(id) : null;
  }

  keyAt(place: number | null): string | null {
    return place === null ? null : (this.members[place]?.key ?? null);
  }

  /** To be called once every record has named its members. */
  reportUnusedDeleted(): void {
    for (const { member } of this.waiting.values()) {
      const type = member.isCustomFront ? 'customFronts' : 'members';
      const name = shortText(member.name);
      this.job.findings.skipped(type, 'importing.skipped.deleted', 1, ...(name ? [name] : []));
    }
  }

  private add(member: SourceMember, key: string): number {
    const { data, findings, now } = this.job;
    const place = this.members.length;
    const type = member.isCustomFront ? 'customFronts' : 'members';
    const { name, fullName } = repairName(member.name, type, findings);
    const roles = (member.roles ?? []).map(shortText).filter((role) => role !== null);
    this.members.push({
      key,
      name,
      pronouns: shortText(member.pronouns),
      roles: [...new Set(roles)],
      color: member.color ?? paletteColor(place),
      photo: member.photo ?? null,
      description: longText(member.description),
      helps: longText(member.helps),
      emoji: shortText(member.emoji),
      customFields: customFieldsOf(member, fullName),
      archived: Boolean(member.archived || member.deleted),
      favorite: Boolean(member.favorite),
      isCustomFront: Boolean(member.isCustomFront),
      createdAt: member.createdAt ?? now,
      importSource: storable(data.source),
      externalId: storable(key),
    });
    this.groupsOf.push(member.groups);
    if (member.id && !this.places.has(member.id)) this.places.set(member.id, place);
    return place;
  }
}
