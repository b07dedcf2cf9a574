/** A file for `pk;import`. docs/maintainers/export-format.md says what PluralKit does with it. */
import { asc } from 'drizzle-orm';

import { APP } from '@/constants/app';
import type { Context } from '@/services/context';
import { groupMembers, groups, members, systemProfile } from '@/services/database/schema';
import { EACH_LINK } from '@/services/records/link-blocks';
import { addToGroup } from '@/utils/group-by';
import { Pace, type TaskOptions } from '@/utils/pace';

import { fitted, LIMITS } from './limits';
import { groupProfile, memberProfile, PRIVACY } from './profiles';
import { readImportedInstants, readSwitches } from './switches';
import { derivedId } from '../derived-id';
import { encoded, inRuns, isoTime, listText } from '../json-text';
import { SteadyReader } from '../steady-reader';

export type PluralKitOptions = {
  /** Leaves privacy as it is in PluralKit, where new members are public. */
  keepsPrivacy?: boolean;
  /** Leaves out the switches that came from PluralKit. */
  onlyNewSwitches?: boolean;
};

/** A link's key is the system's id and the record's, each of five or six letters. */
const PLURALKIT_KEY = /^([a-z]{5,6})\/([a-z]{5,6})$/;
/** Longer than any of PluralKit's ids, and short enough for 100,000 switches to fit an upload. */
const OWN_ID_LENGTH = 8;

/** The ids that records had in PluralKit, by our own, and the id of their system. */
async function readPluralKitIds(
  reader: SteadyReader,
): Promise<{ systemId: string | undefined; ids: Map<string, string> }> {
  const links = await reader.rows<[string, string]>(
    `SELECT external_id->>link.key, link.value FROM ${EACH_LINK}
     WHERE source = 'pluralkit' AND record_type IN ('members', 'groups') ORDER BY 1`,
  );
  const known = links.flatMap(([key, recordId]) => {
    const [, systemId, id] = PLURALKIT_KEY.exec(key) ?? [];
    return id ? [{ systemId, id, recordId }] : [];
  });
  return {
    systemId: known[0]?.systemId,
    ids: new Map(known.map(({ recordId, id }) => [recordId, id])),
  };
}

/** The id that each of these records has in the file. */
function idsFor(records: { id: string }[], known: Map<string, string>): Map<string, string> {
  const taken = new Set<string>();
  const inFile = (id: string): string => {
    const wanted = known.get(id) ?? derivedId('pluralkit', id).slice(0, OWN_ID_LENGTH);
    const given = taken.has(wanted) ? derivedId('pluralkit', id) : wanted;
    taken.add(given);
    return given;
  };
  return new Map(records.map(({ id }) => [id, inFile(id)]));
}

async function* fileText(
  context: Context,
  options: PluralKitOptions,
  pace: Pace,
): AsyncGenerator<string> {
  const reader = new SteadyReader(context.db, pace);
  const here = await reader.read(async ({ orm }) => ({
    system: await orm.select().from(systemProfile).get(),
    members: await orm.select().from(members).orderBy(asc(members.createdAt), asc(members.id)),
    groups: await orm.select().from(groups).orderBy(asc(groups.order), asc(groups.id)),
    memberships: await orm.select().from(groupMembers),
  }));
  const { systemId, ids: known } = await readPluralKitIds(reader);
  const [memberIds, groupIds] = [idsFor(here.members, known), idsFor(here.groups, known)];
  const privacy = options.keepsPrivacy ? undefined : PRIVACY;
  const membersOf = new Map<string, (string | undefined)[]>();
  for (const { groupId, memberId } of here.memberships) {
    addToGroup(membersOf, groupId, memberIds.get(memberId));
  }
  const leftOut = options.onlyNewSwitches ? await readImportedInstants(reader) : new Set();
  const switches = (await readSwitches(reader, pace)).filter(({ at }) => !leftOut.has(at));

  // PluralKit ignores `exported_by` and each `uuid`. By them Porch knows its own records again.
  yield JSON.stringify({
    version: 2,
    exported_by: APP.id,
    id: systemId,
    name: fitted(here.system?.name, LIMITS.name),
    description: fitted(here.system?.description, LIMITS.description),
    privacy: privacy?.system,
  }).slice(0, -1);
  yield* listText(
    'members',
    inRuns(here.members, (member) => ({
      id: memberIds.get(member.id),
      uuid: member.id,
      ...memberProfile(member),
      privacy: privacy?.member,
    })),
  );
  yield* listText(
    'groups',
    inRuns(here.groups, (group) => ({
      id: groupIds.get(group.id),
      uuid: group.id,
      ...groupProfile(group),
      members: membersOf.get(group.id) ?? [],
      privacy: privacy?.group,
    })),
  );
  yield* listText(
    'switches',
    inRuns(switches.slice(-LIMITS.switches).reverse(), ({ at, memberIds: fronting }) => ({
      timestamp: isoTime(at),
      members: fronting.slice(0, LIMITS.membersInSwitch).map((id) => memberIds.get(id)),
    })),
  );
  yield '}';
}

export async function* pluralKitJson(
  context: Context,
  options: PluralKitOptions & TaskOptions = {},
): AsyncGenerator<Uint8Array> {
  const pace = new Pace(options);
  for await (const piece of encoded(fileText(context, options, pace))) {
    yield piece;
    await pace.breathe();
  }
}

export async function hasPluralKitHistory({ db }: Context): Promise<boolean> {
  const rows = await db.read((session) =>
    session.rows(
      "SELECT 1 FROM import_links WHERE source = 'pluralkit' AND record_type = 'frontEntries' LIMIT 1",
    ),
  );
  return rows.length > 0;
}
