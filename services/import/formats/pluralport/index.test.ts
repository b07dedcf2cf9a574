import { fileFromBytes } from '@/services/device/picked-file';
import { readFile, unattended } from '@/services/import/read-file';
import { findingCounts, readContent, zipOf } from '@/testing/import-files';

const documentOf = (parts) => ({ pluralport_version: '0.1', ...parts });
const read = (parts) => readContent(documentOf(parts));
const named = (name) => documentOf({ members: [{ id: 'a', name }] });
const hour = (h) => `2026-03-01T${String(h).padStart(2, '0')}:00:00Z`;

it('says that a private journal entry will be open', async () => {
  const data = await read({ notes: [{ id: 'n', body: 'Mine', visibility: 'private' }] });
  expect(findingCounts(data)).toEqual({ privateWriting: 1 });
});

describe('containers', () => {
  it.each([
    { pluralport_version: '0.2', openplural_version: '0.1' },
    { openplural_version: 0.1 },
    { pluralport_version: null },
  ])('refuses %j as an unknown version', async (json) => {
    await expect(readContent(json)).rejects.toThrow('unknownVersion');
  });

  it('goes by the version key, whichever app’s layout the file has', async () => {
    const data = await read({ version: '2', system: {}, members: [], fronts: [], chat: null });
    expect(data).toMatchObject({ format: 'pluralport', source: 'pluralport' });
  });

  it('prefers the newer name, and the top to a folder', async () => {
    const files = { 'a/pluralport.json': named('Deep'), 'openplural.json': named('Old') };
    expect((await readContent(zipOf(files))).members[0].name).toBe('Old');
    const both = zipOf({ ...files, 'pluralport.json': named('New') });
    expect((await readContent(both)).members[0].name).toBe('New');
  });

  it('asks which system of an account to read', async () => {
    const zip = zipOf({
      'manifest.json': { systems: [{ slug: 'one', name: 'The Ones' }] },
      'systems/one/openplural.json': named('Ash'),
      'systems/one/pluralport.json': named('Ash'),
      'systems/two/pluralport.json': named('Bo'),
    });
    const askSystem = jest.fn(async () => 1);
    const data = await readFile(fileFromBytes(zip), { ...unattended(), askSystem });
    expect(askSystem.mock.calls).toEqual([[['The Ones', 'two']]]);
    expect(data.members[0].name).toBe('Bo');
  });
});

it('reads what Sheaf writes', async () => {
  const json = {
    openplural_version: '0.1',
    systems: [{ id: 's', extensions: { sheaf: { note: 'Ours' } } }],
    members: [{ id: 'a', avatar_asset_id: 'p', extensions: { sheaf: { quick_switch_pin: 0 } } }],
    assets: [{ id: 'p', uri: '/v1/files/k', extensions: { sheaf: { bundle_path: 'assets/k' } } }],
    custom_fields: [{ id: 'f', name: 'Away', field_type: 'date_range' }],
    custom_field_values: [
      {
        field_id: 'f',
        subject_type: 'member',
        subject_id: 'a',
        value: { v: { start: '2020', end: '2021' } },
      },
    ],
    notes: [{ id: 'n', body: 'Mine', extensions: { sheaf: { member_id: 'a' } } }],
    extensions: {
      sheaf: {
        polls: [{ id: 'q', question: 'Tea?' }],
        messages: [{ body: 'Copy' }],
        watch_tokens: [{ token: 'secret' }],
      },
    },
  };
  const data = await readContent(zipOf({ 'openplural.json': json, 'assets/k': 'png' }));
  expect(data).toMatchObject({
    members: [{ favorite: true, photo: { sizeBytes: 3 }, fields: [{ value: '2020 – 2021' }] }],
    journal: [
      { member: 'a', body: 'Mine' },
      { member: null, body: 'Ours' },
    ],
    polls: [{ question: 'Tea?' }],
    notes: [],
  });
  expect(JSON.stringify(data)).not.toContain('secret');
});

it('reads what Prism writes, whose events can be older history', async () => {
  const native_modules = {
    sleepSessions: [{ startTime: hour(1), endTime: hour(2), notes: 'Deep' }],
    polls: [{ id: 'p', question: 'Tea?' }],
    pollOptions: [{ pollId: 'p', text: 'Yes', votes: [{ memberId: 'a' }] }],
    habits: [{}],
  };
  const data = await read({
    front_periods: [{ id: 'p', started_at: hour(9), assignments: [{ member_id: 'a' }] }],
    front_events: [
      {
        id: 'e',
        at: hour(5),
        assignments: [{ member_id: null }, { member_id: 'b', front_role: 'co_con', mood: 'calm' }],
      },
    ],
    extensions: { prism: { native_modules } },
  });
  expect(data).toMatchObject({
    switchesUntil: Date.parse(hour(9)),
    switches: [{ members: ['b'], details: [{ primary: false, notes: 'Mood: calm' }] }],
    intervals: [{ id: 'p:a', end: 'open' }, { notes: 'Deep' }],
    members: [{ name: 'Asleep', isCustomFront: true }],
    polls: [{ votes: [{ member: 'a' }] }],
  });
  expect(findingCounts(data)).toEqual({ frontOfNobody: 1, habits: 1 });
});

it('reads what the converter makes of Ampersand', async () => {
  const period = (front_role, isMainFronter) => ({
    assignments: [{ member_id: 'a', front_role }],
    extensions: { ampersand: { isMainFronter } },
  });
  const data = await read({
    systems: [
      { id: 's1' },
      { id: 's2', name: 'Attic', parent_system_id: 's1' },
      { id: 's3', name: 'Loft', parent_system_id: 's2' },
    ],
    members: [
      {
        id: 'a',
        system_id: 's3',
        age: 7,
        extensions: { ampersand: { role: 'Host', isPinned: true } },
      },
    ],
    front_periods: [period('member', true), period('secondary', true), period('member', null)],
  });
  expect(data.members).toMatchObject([{ roles: ['Host'], favorite: true, age: '7' }]);
  expect(data.intervals.map(({ primary }) => primary)).toEqual([true, false, undefined]);
  expect(data.groups).toMatchObject([
    { name: 'Attic', parent: null, members: [] },
    { name: 'Loft', parent: 'system:s2', members: ['a'] },
  ]);
});

it('reads what Pluris Haven and Oceans Symphony write', async () => {
  const data = await read({
    members: [
      {
        id: 'a',
        display_name: 'Fog',
        birthday: 'spring',
        extensions: { pluris_haven: { is_custom_front: true } },
      },
    ],
    chat: {
      conversations: [{ id: 'c', name: 'all' }],
      messages: [{ conversation_id: 'c', body: 'Hi' }],
    },
    extensions: { pluris_haven: { archive_only: { groups: [{}, {}] } }, 'com.example': { x: [1] } },
  });
  expect(data).toMatchObject({
    members: [{ name: 'Fog', displayName: null, birthday: 'spring', isCustomFront: true }],
    channels: [{ name: 'all' }],
    messages: [{ member: '?' }],
  });
  expect(findingCounts(data)).toEqual({ other: 3 });
});

it('places a comment by its time when its row is missing or not used', async () => {
  const comment = (body, link) => ({ body, target_time: hour(10), ...link });
  const data = await read({
    front_periods: [{ id: 'p', started_at: hour(9), assignments: [{ member_id: 'a' }] }],
    front_events: [{ id: 'e', at: hour(9), assignments: [{ member_id: 'a' }] }],
    front_comments: [
      comment('Linked', { front_period_id: 'p' }),
      comment('Covered', { front_event_id: 'e' }),
      comment('Dangling', { front_period_id: 'gone' }),
    ],
  });
  expect(data.comments.map(({ text }) => text)).toEqual(['Linked']);
  expect(data.timedComments.map(({ text }) => text)).toEqual(['Covered', 'Dangling']);
});

it('dates a note at local noon only when it was written on another day', async () => {
  const written = new Date(2026, 2, 2, 23, 30);
  const note = (entry_date) => ({ body: 'x', entry_date, created_at: written.toISOString() });
  const { journal } = await read({
    notes: [note('2026-03-01'), note('2026-03-02'), note('2026-13-45')],
  });
  expect(journal.map(({ createdAt }) => createdAt)).toEqual(
    [new Date(2026, 2, 1, 12), written, written].map(Number),
  );
});
