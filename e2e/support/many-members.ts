import { paletteColor } from '@/constants/palette';
import { DAY, HOUR, MINUTE } from '@/constants/time';

import { SAMPLE_NOW, sampleExport } from './sample-system';

const STARTS = 'Al Be Ca Da El Fa Gi Ha Is Jo Ka Lu Ma Ni Or Pe Ro Sa Ta Zo'.split(' ');
const ENDS =
  'ba den fi go han ko la len li ma mo na no ra ren ri sa sha ta ti va vi wen ya zi'.split(' ');
const LEVELS = ['House', 'Stairs', 'Attic', 'Chest', 'Drawer', 'Box', 'Locket'];

const ago = (ms) => new Date(SAMPLE_NOW - ms).toISOString();

/**
 * The sample system and 500 more members, from Alba to Zozi. It has what an import can leave:
 * two called Sam, groups seven deep, a doubled group, and entries that overlap.
 */
export function manyMembersExport(settings = {}) {
  return sampleExport(settings, addMany);
}

function addMany(full) {
  const member = (id, name, index, rest = {}) => ({
    ...full.members[2],
    ...{ id, name, pronouns: null, color: paletteColor(index), ...rest },
  });
  const names = STARTS.flatMap((start) => ENDS.map((end) => start + end));
  const fields = ['Age', 'Job', 'Likes'].map((key, order) => ({ key, value: 'protector', order }));
  full.members.push(
    ...names.map((name, index) => member(name, name, index, { archived: name === 'Zozi' })),
    member('sam-1', 'Sam', 1, { pronouns: 'he/him', emoji: '🦊', customFields: fields }),
    member('sam-2', 'Sam', 2, { pronouns: 'she/her', helps: '**Tea**, and ||no sirens||' }),
  );
  const group = (id, name, parentId, memberIds = []) => ({
    id,
    name,
    parentId,
    color: null,
    order: 5,
    memberIds,
  });
  full.groups.push(
    ...LEVELS.map((name, depth) => group(name, name, LEVELS[depth - 1] ?? null)),
    group('flat', 'Littles', null, ['Alba']),
  );
  const entry = (memberId, from, to, status = null) => ({
    ...{ id: `${memberId}-${from}`, memberId, startAt: ago(from), endAt: ago(to) },
    ...{ isPrimary: true, status, notes: null },
  });
  const then = 60 * DAY;
  full.frontEntries.push(
    entry('Alba', then, then - 4 * HOUR, 'at work'),
    entry('Alba', then - 3 * MINUTE, then - 4 * HOUR - 3 * MINUTE, 'in a meeting'),
    entry('Beko', then + 20 * DAY, then),
    entry('Beko', then + 5 * DAY, then + 5 * DAY - HOUR),
  );
}
