import type { BulkRow } from '@/services/database/bulk';
import { crisisMessage, ONLY_ROW, safetyPlan } from '@/services/database/schema';
import { writeSettings } from '@/services/settings/settings.service';

import type { Writer } from './writer';
import type { PhotoOwner } from '../merge/photos';

export type StoredPhotos = Map<PhotoOwner, string>;

async function writeMembers(writer: Writer, photos: StoredPhotos): Promise<void> {
  await writer.insertNew(
    'members',
    `id, name, pronouns, color, photo_uri, archived, favorite, is_custom_front, created_at,
     import_source, external_id, roles, custom_fields, description, helps`,
    (member, id, index) => [
      ...[id, member.name, member.pronouns, member.color, photos.get(index) ?? null],
      ...[member.archived, member.favorite, member.isCustomFront, member.createdAt],
      ...[member.importSource, member.externalId, JSON.stringify(member.roles)],
      ...[JSON.stringify(member.customFields), member.description, member.helps],
    ],
  );
  const forMembersHere = [...photos].filter(([owner]) => typeof owner === 'string');
  if (forMembersHere.length === 0) return;
  await writer.session.rows(
    'UPDATE members SET photo_uri = value->>1 FROM json_each(?) WHERE members.id = value->>0',
    [JSON.stringify(forMembersHere)],
  );
}

async function writeGroups(writer: Writer): Promise<void> {
  const { session, incoming } = writer;
  if (incoming.groups.length === 0) return;
  const [last] = await session.rows<[number | null]>('SELECT max("order") FROM "groups"');
  const firstOrder = (last?.[0] ?? -1) + 1;
  // A parent may come in a later chunk than its child. This lasts until the transaction ends.
  await session.rows('PRAGMA defer_foreign_keys = ON');
  await writer.insertNew(
    'groups',
    'id, name, description, parent_id, color, "order"',
    ({ name, description, parent, color, order }, id) => [
      ...[id, name, description],
      ...[writer.idOf('groups', parent), color, firstOrder + order],
    ],
  );
  // A member who was here is not put back in a group that was here.
  const memberships = incoming.groups.flatMap(({ members }, group) =>
    members
      .filter((member) => writer.isNew('groups', group) || writer.isNew('members', member))
      .map((member) => [writer.idOf('groups', group), writer.idOf('members', member)]),
  );
  await writer.insertParts('group_members', 'group_id, member_id', memberships);
}

async function writeEntries(writer: Writer): Promise<void> {
  const { ends, endsHere } = writer.decisions.front;
  for (const [id, endAt] of endsHere) {
    await writer.session.rows('UPDATE front_entries SET end_at = ? WHERE id = ?', [endAt, id]);
  }
  await writer.insertNew(
    'frontEntries',
    'id, member_id, start_at, end_at, is_primary, status, notes',
    (entry, id, index) => [
      id,
      writer.idOf('members', entry.member),
      entry.startAt,
      entry.endAt ?? ends.get(index) ?? null,
      entry.isPrimary,
      entry.status,
      entry.notes,
    ],
  );
}

async function writeWriting(writer: Writer): Promise<void> {
  const member = (index: number | null): string | null => writer.idOf('members', index);
  const reads: BulkRow[] = [];
  await writer.insertNew(
    'notes',
    'id, author_id, to_member_id, body, pinned, created_at',
    (note, id) => {
      for (const reader of note.readBy) reads.push([id, member(reader)]);
      return [id, member(note.author), member(note.to), note.body, note.pinned, note.createdAt];
    },
  );
  await writer.insertParts('note_reads', 'note_id, member_id', reads);

  await writer.insertNew('chatChannels', 'id, name', ({ name }, id) => [id, name]);
  await writer.insertNew(
    'chatMessages',
    'id, channel_id, member_id, created_at, edited_at, body',
    ({ channel, author, createdAt, editedAt, body }, id) => {
      return [id, writer.idOf('chatChannels', channel), member(author), createdAt, editedAt, body];
    },
  );
  await writer.insertNew(
    'journalEntries',
    'id, member_id, created_at, updated_at, title, body',
    ({ author, createdAt, updatedAt, title, body }, id) => {
      return [id, member(author), createdAt, updatedAt, title, body];
    },
  );
}

async function writePolls(writer: Writer): Promise<void> {
  const options: BulkRow[] = [];
  const votes: BulkRow[] = [];
  await writer.insertNew('polls', 'id, question, closed, created_at', (poll, id) => {
    const optionIds = poll.options.map((option) => option.id ?? writer.newId());
    poll.options.forEach(({ label }, order) => options.push([optionIds[order]!, id, label, order]));
    for (const { member, option } of poll.votes) {
      votes.push([id, writer.idOf('members', member), optionIds[option]!]);
    }
    return [id, poll.question, poll.closed, poll.createdAt];
  });
  await writer.insertParts('poll_options', 'id, poll_id, label, "order"', options);
  await writer.insertParts('poll_votes', 'poll_id, member_id, option_id', votes);
}

async function writePersonalParts(writer: Writer): Promise<void> {
  const { session, decisions } = writer;
  await writer.insertNew('reminders', 'id, time, weekdays, enabled', (reminder, id) => {
    return [id, reminder.time, JSON.stringify(reminder.weekdays), reminder.enabled];
  });
  const { safetyPlan: plan, crisisMessage: message, settings } = decisions.personal;
  if (plan) {
    await session.orm.delete(safetyPlan);
    await session.orm.insert(safetyPlan).values({ id: ONLY_ROW, ...plan });
  }
  if (message) {
    await session.orm.delete(crisisMessage);
    await session.orm.insert(crisisMessage).values({ id: ONLY_ROW, ...message });
  }
  if (settings) await writeSettings(session, settings);
}

/** Writes all that the merge decided, inside the caller's transaction. */
export async function writeRecords(writer: Writer, photos: StoredPhotos): Promise<void> {
  await writer.assignIds();
  await writeMembers(writer, photos);
  await writeGroups(writer);
  await writeEntries(writer);
  await writeWriting(writer);
  await writePolls(writer);
  await writePersonalParts(writer);
  await writer.writeLinks();
}
