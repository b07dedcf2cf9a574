import { APP } from '@/constants/app';
import { i18n } from '@/locales/i18n';
import type { Pace } from '@/utils/pace';

import { isoTime } from '../json-text';
import type { Contents } from './contents';
import { derivedId } from '../derived-id';

/** Several apps that read this format are online services with public profiles. */
const PRIVATE = { visibility: 'private' };

type Member = Contents['members'][number];

export const assetId = (owner: { id: string }): string => derivedId('asset', owner.id);

function systemRecord(system: Contents['system']): object {
  return {
    id: system.id,
    // The format demands a name. Our extension says whether the system really has one.
    name: system.name || i18n.t('exporting.inFile.systemName'),
    description: system.description ?? null,
    avatar_asset_id: system.photoUri ? assetId(system) : null,
    privacy: PRIVATE,
    extensions: { [APP.id]: { name: system.name ?? null } },
  };
}

function memberRecord(member: Member, order: number, systemId: string): object {
  return {
    id: member.id,
    system_id: systemId,
    name: member.name,
    pronouns: member.pronouns,
    description: member.description,
    color: member.color,
    avatar_asset_id: member.photoUri ? assetId(member) : null,
    is_custom_front: member.isCustomFront,
    archived: member.archived,
    created_at: isoTime(member.createdAt),
    sort_order: order,
    privacy: PRIVATE,
    source_refs: [{ app: APP.id, collection: 'members', id: member.id }],
    extensions: { [APP.id]: { favorite: member.favorite, emoji: member.emoji ?? undefined } },
  };
}

async function roleRecords(
  { members, system }: Contents,
  pace: Pace,
): Promise<[object[], object[]]> {
  const terms = new Map<string, { id: string; [key: string]: string }>();
  const assignments: object[] = [];
  await pace.each(members, (member) => {
    for (const name of new Set(member.roles)) {
      const term = terms.get(name) ?? {
        id: derivedId('role', name),
        system_id: system.id,
        kind: 'role',
        name,
      };
      terms.set(name, term);
      assignments.push({
        id: derivedId('assignment', term.id, member.id),
        term_id: term.id,
        subject_type: 'member',
        subject_id: member.id,
      });
    }
  });
  return [[...terms.values()], assignments];
}

async function fieldRecords(
  { members, system }: Contents,
  pace: Pace,
): Promise<[object[], object[]]> {
  const definitions = new Map<string, { id: string; [key: string]: unknown }>();
  const values: object[] = [];
  const add = (
    member: Member,
    identity: string,
    name: string,
    value: string,
    ours: object,
  ): void => {
    const field = definitions.get(identity) ?? {
      id: derivedId('field', identity),
      system_id: system.id,
      name,
      field_type: 'text',
      sort_order: definitions.size,
      privacy: PRIVATE,
    };
    definitions.set(identity, field);
    values.push({
      id: derivedId('value', field.id, member.id),
      field_id: field.id,
      subject_type: 'member',
      subject_id: member.id,
      value,
      extensions: { [APP.id]: ours },
    });
  };

  for (const member of members) {
    // A member has one value a field, so a key that they repeat gets a further definition.
    const uses = new Map<string, number>();
    for (const { key, value, order } of [...member.customFields].sort(
      (a, b) => a.order - b.order,
    )) {
      uses.set(key, (uses.get(key) ?? 0) + 1);
      add(member, `${uses.get(key)}:${key}`, key, value, { order });
    }
    await pace.breathe();
  }
  const helpsName = i18n.t('exporting.inFile.helps');
  await pace.each(members, (member) => {
    if (member.helps) add(member, 'helps', helpsName, member.helps, { helps: true });
  });
  return [[...definitions.values()], values];
}

/** Every collection that is small enough to hold whole, by its name in the file. */
export async function profileRecords(
  contents: Contents,
  pace: Pace,
): Promise<Record<string, object[]>> {
  const { system } = contents;
  const [terms, assignments] = await roleRecords(contents, pace);
  const [fields, values] = await fieldRecords(contents, pace);
  return {
    systems: [systemRecord(system)],
    members: await pace.map(contents.members, (member, index) =>
      memberRecord(member, index, system.id),
    ),
    groups: contents.groups.map((group) => ({
      id: group.id,
      system_id: system.id,
      name: group.name,
      description: group.description,
      color: group.color,
      emoji: group.emoji,
      parent_group_id: group.parentId,
      sort_order: group.order,
    })),
    group_memberships: await pace.map(contents.memberships, ({ groupId, memberId }) => ({
      id: derivedId('membership', groupId, memberId),
      group_id: groupId,
      member_id: memberId,
    })),
    taxonomy_terms: terms,
    taxonomy_assignments: assignments,
    custom_fields: fields,
    custom_field_values: values,
  };
}
