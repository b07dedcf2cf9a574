import { PALETTE } from '@/constants/palette';
import { DAY, HOUR, MINUTE } from '@/constants/time';
import { DEFAULT_SETTINGS, portableSettingsSchema } from '@/types/settings';

/** Early afternoon in the time zone of the tests. */
export const SAMPLE_NOW = new Date('2026-11-17T19:20:00Z').getTime();

const ago = (ms) => new Date(SAMPLE_NOW - ms).toISOString();

const MEMBERS = [
  [
    'Ash',
    'they/them',
    'violet',
    {
      favorite: true,
      roles: ['Host', 'Planner'],
      helps: 'A short walk, and being asked before plans change.',
      description: [
        'Likes **lists**, *rain* and strong tea. Ask @Juniper about https://example.com/tea',
        '## Hard things\n- Crowds\n- ||Hospitals||',
        '> One thing at a time.',
        '| Day | Plan |\n|-|-|\n| Monday | `library` |\n| Friday | ![the lake](https://example.com/lake.png) |',
      ].join('\n\n'),
      customFields: Object.entries({
        Age: '27',
        Birthday: '03-14',
        Eyes: '#22c55e',
        Partner: 'Kai',
      }).map(([key, value], order) => ({ key, value, order })),
    },
  ],
  ['Juniper', 'she/her', 'teal', { favorite: true }],
  ['Kai', 'he/him', 'amber'],
  ['Mika', 'she/they', 'pink'],
  ['Pip', 'any', 'yellow'],
  ['Rowan', 'he/they', 'green'],
  ['Wren', 'xe/xem', 'sky'],
  ['Asleep', null, 'slate', { isCustomFront: true }],
];
const STATUSES = ['at work', null, null, 'cooking dinner', null, 'a bit blurry', null];

/** Five weeks of turns, back from now: who fronted, for how many hours, and who joined them. */
function makeHistory() {
  const entry = (memberId, from, to, isPrimary, status = null) => ({
    id: `${memberId}-${from}`,
    memberId,
    startAt: ago(from),
    endAt: to === null ? null : ago(to),
    isPrimary,
    status,
    notes: null,
  });
  const awake = [
    'Juniper',
    'Ash',
    'Kai',
    'Ash',
    'Mika',
    'Juniper',
    'Rowan',
    'Ash',
    'Wren',
    'Kai',
    'Pip',
  ];
  const entries = [
    entry('Ash', 135 * MINUTE, null, true, 'at the library'),
    entry('Pip', 40 * MINUTE, null, false),
  ];
  let turn = 0;
  let to = 135 * MINUTE;
  for (let day = 0; day < 35; day++) {
    const woke = day * DAY + 7 * HOUR + (day % 4) * 15 * MINUTE;
    for (; to < woke; turn++) {
      const from = Math.min(woke, to + (170 + ((turn * 53) % 190)) * MINUTE);
      entries.push(
        entry(awake[turn % awake.length], from, to, true, STATUSES[turn % STATUSES.length]),
      );
      const joiner = awake[(turn + 3) % awake.length];
      if (turn % 3 === 0 && joiner !== awake[turn % awake.length])
        entries.push(entry(joiner, Math.round((from + to) / 2), to, false));
      to = from;
    }
    entries.push(entry('Asleep', to + 8 * HOUR, to, true));
    to += 8 * HOUR + (day % 3) * 30 * MINUTE;
  }
  return entries;
}

/** A full export of an invented system with some of everything, and the given settings. */
export function sampleExport(settings, change = (_full) => undefined) {
  const full = {
    format: 'porch',
    version: 1,
    exportedAt: ago(0),
    members: MEMBERS.map(([name, pronouns, color, rest]) => ({
      id: name,
      name,
      pronouns,
      color: PALETTE[color],
      roles: [],
      customFields: [],
      description: null,
      helps: null,
      archived: false,
      favorite: false,
      isCustomFront: false,
      createdAt: ago(40 * DAY),
      ...rest,
    })),
    groups: [
      {
        id: 'day',
        name: 'Daytime',
        parentId: null,
        color: PALETTE.amber,
        order: 0,
        memberIds: ['Ash', 'Kai'],
      },
      {
        id: 'littles',
        name: 'Littles',
        parentId: 'day',
        color: PALETTE.pink,
        order: 1,
        memberIds: ['Pip'],
      },
    ],
    frontEntries: makeHistory(),
    notes: [
      {
        id: 'note',
        authorId: 'Juniper',
        toMemberId: 'Ash',
        body: 'The dentist is on Thursday at ten.',
        pinned: true,
        createdAt: ago(5 * HOUR),
        readBy: [],
      },
    ],
    chatChannels: [{ id: 'general', name: 'General' }],
    chatMessages: [
      ['Kai', 'Who bought three jars of jalapeños?'],
      ['Mika', 'That was me. They were on sale!'],
    ].map(([memberId, body], index) => ({
      id: body,
      channelId: 'general',
      memberId,
      body,
      createdAt: ago((9 - index) * MINUTE),
      editedAt: null,
    })),
    journalEntries: [
      {
        id: 'day',
        title: 'A good day',
        body: 'We walked to the lake and back.',
        memberId: 'Wren',
        createdAt: ago(DAY),
        updatedAt: ago(DAY),
      },
    ],
    polls: [
      {
        id: 'dinner',
        question: 'What shall we cook?',
        closed: false,
        createdAt: ago(3 * HOUR),
        options: ['Soup', 'Rice'].map((label) => ({ id: label, label })),
        votes: [{ memberId: 'Kai', optionId: 'Rice' }],
      },
    ],
    reminders: [{ id: 'evening', time: '19:30', weekdays: [1, 3, 5], enabled: true }],
    safetyPlan: {
      sections: [{ key: 'copingSteps', items: ['Hold something cold'] }],
      updatedAt: ago(DAY),
    },
    crisisMessage: { body: 'We are having a hard time. Can you talk?', updatedAt: ago(DAY) },
    settings: portableSettingsSchema.parse({ ...DEFAULT_SETTINGS, country: 'US', ...settings }),
  };
  change(full);
  return {
    name: 'export.json',
    mimeType: 'application/json',
    buffer: Buffer.from(JSON.stringify(full)),
  };
}

/** The same system from a second phone, on which Kai came to the front and some words changed. */
export function laterExport(settings) {
  return sampleExport(settings, ({ members, frontEntries, journalEntries }) => {
    for (const entry of frontEntries) entry.endAt ??= ago(20 * MINUTE);
    frontEntries.push({ id: 'later', memberId: 'Kai', startAt: ago(20 * MINUTE), isPrimary: true });
    members[1].pronouns = 'she/they';
    members[2].helps = 'Music, and something to do with his hands.';
    journalEntries[0].body += ' Later we fed the ducks, and it began to rain.'.repeat(6);
  });
}
