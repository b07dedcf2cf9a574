import { readContent, sampleBytes, SAMPLES } from '@/testing/import-files';
import { AppError } from '@/utils/app-error';
import { Pace } from '@/utils/pace';

import { normalise } from '../normalise';

const incomingOf = async (content, passphrase) =>
  normalise(await readContent(content, passphrase), Date.UTC(2027, 0), new Pace());

const ASH = { id: 'a', name: 'Ash' };
const simplyPlural = (parts) => ({ users: [], members: [{ _id: 'a', name: 'Ash' }], ...parts });
const prism = (parts) => ({ appName: 'Prism Plurality', headmates: [ASH], ...parts });
const sheaf = (parts) => ({ version: '2', system: {}, members: [ASH], fronts: [], ...parts });
const pluralStar = (parts) => ({ _meta: { app: 'Plural Star' }, members: [ASH], ...parts });
const pluralPort = (parts) => ({ pluralport_version: '0.1', members: [ASH], ...parts });
const ampersand = (parts) => ({ database: { members: [], frontingEntries: [], ...parts } });

it.each(SAMPLES.filter(({ name }) => /typical|2026|v2\.json|_full\.json|our$/.test(name)))(
  'takes the system’s own profile from $name',
  async ({ name, passphrase }) => {
    const { systemProfile } = await incomingOf(sampleBytes(name), passphrase);
    expect(systemProfile.name).toMatch(/\w/);
  },
);

it.each([
  prism({ headmates: [{ emoji: '🌿' }, { emoji: '❔' }] }),
  sheaf({ members: [{ emoji: '🌿' }, {}] }),
  pluralStar({ members: [{ emoji: '🌿' }, { emoji: '' }] }),
  pluralPort({ members: [{ extensions: { sheaf: { emoji: '🌿' } } }, {}] }),
  pluralPort({
    members: ['🌿', '❔'].map((emoji) => ({ extensions: { prism: { native: { emoji } } } })),
  }),
])('keeps the emoji that a member chose (%#)', async (json) => {
  expect((await incomingOf(json)).members.map(({ emoji }) => emoji)).toEqual(['🌿', null]);
});

it.each([
  simplyPlural({ groups: [{ emoji: '🌿' }] }),
  prism({ memberGroups: [{ emoji: '🌿' }] }),
  pluralPort({ groups: [{ emoji: '🌿' }] }),
])('keeps a group’s emoji (%#)', async (json) => {
  expect((await incomingOf(json)).groups[0].emoji).toBe('🌿');
});

describe('replies', () => {
  // The first answers a later one; the others answer nothing, themselves and another channel's.
  const messages = (keys) =>
    [
      ['1', 'c', '2'],
      ['2', 'c', 'gone'],
      ['3', 'c', '3'],
      ['4', 'd', '2'],
    ].map((values) => Object.fromEntries(keys.map((key, place) => [key, values[place] ?? 'Hi'])));
  const channels = ['c', 'd'].map((id) => ({ id, _id: id }));
  const starMessages = messages(['id', 'channelId', 'replyToId', 'content']);

  it.each([
    simplyPlural({ channels, chatMessages: messages(['_id', 'channel', 'replyTo', 'message']) }),
    prism({
      conversations: channels,
      messages: messages(['id', 'conversationId', 'replyToId', 'content']),
    }),
    pluralStar({
      chatChannels: channels,
      chatMessages: { c: starMessages.slice(0, 3), d: starMessages.slice(3) },
    }),
    pluralPort({
      chat: {
        conversations: channels,
        messages: messages(['id', 'conversation_id', 'reply_to_message_id', 'body']),
      },
    }),
  ])('answer a message of their own channel (%#)', async (json) => {
    const { chatMessages, findings } = await incomingOf(json);
    expect(chatMessages.map(({ replyTo }) => replyTo)).toEqual([1, null, null, null]);
    expect(findings.find(({ reason }) => reason.endsWith('replyToNothing')).count).toBe(3);
  });
});

describe('reminders', () => {
  const SUNDAY = { year: 2026, month: 3, day: 1 };
  const time = { hour: 9, minute: 5 };
  const ofSheaf = ['daily', 'weekly', 'monthly', 'daily'].map((schedule_kind) => ({
    title: 'Water',
    schedule_kind,
    schedule_time: '09:05',
    schedule_dow_mask: 64,
  }));
  const ofPrism = [
    { intervalDays: 1 },
    { frequency: 'weekly', weeklyDays: [0] },
    { trigger: 1 },
    {},
  ].map((rule) => ({ message: 'Water', timeOfDay: '9:05', ...rule }));

  it.each([
    simplyPlural({
      repeatedReminders: [1, 7, 2, 1].map((dayInterval) => ({
        name: 'Water',
        dayInterval,
        time,
        startTime: SUNDAY,
      })),
    }),
    sheaf({ reminders: ofSheaf }),
    prism({ reminders: ofPrism }),
    pluralPort({ extensions: { sheaf: { reminders: ofSheaf } } }),
    pluralPort({ extensions: { prism: { native_modules: { reminders: ofPrism } } } }),
  ])('come over switched off, once each, if daily or weekly (%#)', async (json) => {
    const { reminders, findings } = await incomingOf(json);
    expect(reminders).toMatchObject([
      { time: '09:05', weekdays: [1, 2, 3, 4, 5, 6, 7], enabled: false },
      { time: '09:05', weekdays: [7], enabled: false },
    ]);
    expect(JSON.stringify(reminders)).not.toContain('Water');
    expect(findings.filter(({ type }) => type === 'reminders')).toHaveLength(2);
  });
});

describe('a poll', () => {
  it('has its description and its votes’ comments apart', async () => {
    const votes = [{ id: 'a', vote: 'yes', comment: 'Ask <###@a###>' }];
    const { polls } = await incomingOf(
      simplyPlural({ polls: [{ name: 'Tea?', desc: 'Now', votes }] }),
    );
    expect(polls).toMatchObject([
      { question: 'Tea?', description: 'Now', votes: [{ comment: 'Ask @Ash' }] },
    ]);
  });

  // Links stored under these keys are on people's phones.
  it.each([
    [simplyPlural({ polls: [{ name: 'Tea?', desc: 'Now' }] }), 'd24591ceecaa85e1247daca7'],
    [sheaf({ polls: [{ question: 'Tea?', description: 'Now' }] }), '55a89124ff698a3463f22136'],
  ])('with no id has the key that the first release gave it (%#)', async (json, key) => {
    expect((await incomingOf(json)).polls[0].key).toBe(key);
  });
});

describe('marks in text', () => {
  const descriptionIn = async (json) => (await incomingOf(json)).members.at(-1).description;

  it.each(['@[a]', '<###@old-1###>', '@[Ashley](member:a)', '@<m:a>'])(
    'turns %s into a name in a PluralPort file',
    async (mention) => {
      const members = [
        { ...ASH, source_refs: [{ id: 'old-1' }] },
        { description: `Hi ${mention}` },
      ];
      expect(await descriptionIn(pluralPort({ members }))).toBe('Hi @Ash');
    },
  );

  it.each([
    ['Avoid #loud bangs#, and #x#.', 'Avoid ||loud bangs||, and ||x||.'],
    ...['#1 and #2', '# Title #', '<#ff0000> <#00ff00>', '`#a#`', 'a.example/#b#'].map((text) => [
      text,
      text,
    ]),
  ])('hides what Ampersand blurred in %j', async (description, hidden) => {
    expect(await descriptionIn(ampersand({ members: [{ description }] }))).toBe(hidden);
  });

  it.each([
    prism({
      customFields: [{ id: 'f', fieldTypeId: 'color' }],
      customFieldValues: [{ customFieldId: 'f', memberId: 'a', value: 'FF2E8B57' }],
    }),
    pluralPort({
      custom_fields: [{ id: 'f', field_type: 'color' }],
      custom_field_values: [{ field_id: 'f', subject_id: 'a', value: '2E8B57' }],
    }),
  ])('writes a colour field as #rrggbb (%#)', async (json) => {
    expect((await incomingOf(json)).members[0].customFields[0].value).toBe('#2e8b57');
  });
});

it('refuses JSON that is nested too deeply inside a string, as it does outside one', async () => {
  const customFields = `{"f":${'['.repeat(100_000)}${']'.repeat(100_000)}}`;
  const reading = readContent({ members: [{ customFields }], switchEvents: [] });
  await expect(reading).rejects.toBeInstanceOf(AppError);
});
