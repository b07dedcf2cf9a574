import { createTestContext } from '@/testing/context';
import { add, hour, interval, reasons, source, stored, switchTo } from '@/testing/import-sources';

const FUTURE = 24 * 365;

async function imported(parts, choices) {
  const context = await createTestContext();
  const result = await add(context, source({ members: ['A', 'B', 'C'], ...parts }), choices);
  const { history, frontEntries, journalEntries } = await stored(context);
  const notes = frontEntries.map((entry) => entry.notes);
  return { history, notes, frontEntries, journalEntries, found: reasons(result) };
}

describe('a switch log', () => {
  it('runs an entry on while the role is unchanged, and leaves the last switch open', async () => {
    const switches = [
      switchTo(1, 'A', 'B', 'C'),
      switchTo(2, 'A', 'C', 'B', 'C'),
      switchTo(3, 'B', 'C'),
      switchTo(4),
      switchTo(5, 'B'),
    ];
    const expected = ['A 1-3', '+B 1-3', '+C 1-4', 'B 3-4', 'B 5-'];
    expect((await imported({ switches })).history).toEqual(expected);
    expect((await imported({ switches: switches.reverse() })).history).toEqual(expected);
  });

  it('lets the later of two switches in one instant stand', async () => {
    const { history, found } = await imported({
      switches: [switchTo(1, 'A'), switchTo(2, 'B'), switchTo(2, 'A')],
    });
    expect(history).toEqual(['A 1-']);
    expect(found).toEqual({ noLength: 1 });
  });

  it('skips switches with no time or a future one', async () => {
    const { history, found } = await imported({
      switches: [switchTo(1, 'A'), { at: null, members: ['B'] }, switchTo(FUTURE, 'C')],
    });
    expect(history).toEqual(['A 1-']);
    expect(found).toEqual({ noStart: 1, futureStart: 1 });
  });

  it('prefers a tier to the position, and keeps what was written on a switch', async () => {
    const details = [{ primary: false, notes: 'a' }, { primary: true }];
    const { history, notes } = await imported({
      switches: [
        { ...switchTo(1, 'A', 'B'), details, notes: 'later', id: 's' },
        { ...switchTo(2, 'A', 'B'), details, notes: 'late' },
      ],
      comments: [{ row: 's', text: 'comment' }],
    });
    expect(history).toEqual(['+A 1-', 'B 1-']);
    expect(notes).toEqual(['a\n\nlater\n\nlate\n\ncomment', 'later\n\nlate\n\ncomment']);
  });

  it('shares no key with an interval of the same member and start', async () => {
    const { history } = await imported({
      ids: 'ours',
      switches: [switchTo(1, 'A')],
      intervals: [interval('A', 1, 2, { id: null })],
    });
    expect(history).toEqual(['A 1-', '+A 1-2']);
  });

  it('stops where intervals take over', async () => {
    const { history, found } = await imported({
      switches: [switchTo(1, 'A'), switchTo(3, 'C')],
      intervals: [interval('B', 2, 4)],
      switchesUntil: hour(2),
    });
    expect(history).toEqual(['A 1-2', 'B 2-4']);
    expect(found).toEqual({ switchCovered: 1 });
  });
});

describe('intervals', () => {
  it('are primary unless a primary entry is running, ties going by file order', async () => {
    const { history } = await imported({
      intervals: [
        interval('C', 4, 6),
        interval('B', 1, 5),
        interval('A', 1, 2),
        interval('A', 5, 7),
        interval('B', 6, 9, { primary: true }),
        interval('C', 8, 10),
        interval('A', 11, 12, { primary: false }),
      ],
    });
    expect(history).toEqual(['B 1-5', '+A 1-2', '+C 4-6', 'A 5-7', 'B 6-9', '+C 8-10', '+A 11-12']);
  });

  it('are skipped and reported when they cannot be stored', async () => {
    const { history, found } = await imported({
      intervals: [
        interval('A', 1, 1),
        interval('A', 3, 2),
        interval('A', 4, null),
        interval('A', FUTURE, 'open'),
        interval('A', 5, 6, { start: null }),
        interval(null, 7, 8),
      ],
    });
    expect(history).toEqual([]);
    expect(found).toEqual({ noLength: 2, noEnd: 1, futureStart: 1, noStart: 1, frontOfNobody: 1 });
  });

  it('never end in the future', async () => {
    const { history, found } = await imported({
      intervals: [interval('A', 1, FUTURE)],
      exportedAt: hour(5),
    });
    expect(history).toEqual(['A 1-5']);
    expect(found).toEqual({ futureEnd: 1 });
  });

  it('leave a member one open entry', async () => {
    const { history, found } = await imported({
      intervals: [
        interval('A', 3, 'open'),
        interval('A', 1, 'open'),
        interval('B', 2, 'open'),
        interval('B', 2, 'open', { id: 'other' }),
      ],
    });
    expect(history).toEqual(['A 1-3', '+B 2-', 'A 3-']);
    expect(found).toEqual({ secondOpen: 1, noLength: 1 });
  });

  it('can end at the next later start, even that of a skipped one', async () => {
    const { history } = await imported({
      intervals: [
        interval('A', 1, 'next-start'),
        interval('B', 2, 2),
        interval('C', 3, 'next-start'),
      ],
    });
    expect(history).toEqual(['A 1-2', 'C 3-']);
  });

  it('keep a long status whole in the notes', async () => {
    const status = `${'x'.repeat(59)}🏳️‍🌈`;
    const { frontEntries } = await imported({
      intervals: [
        interval('A', 1, 2, { status, notes: 'Slept' }),
        interval('A', 2, 3, { status: '🌙'.repeat(60) }),
      ],
    });
    expect(frontEntries).toMatchObject([
      { status: 'x'.repeat(59), notes: `${status}\n\nSlept` },
      { status: '🌙'.repeat(60), notes: null },
    ]);
  });
});

describe('comments', () => {
  it('go on their row’s entries by time, each text once, or are reported', async () => {
    const { notes, found } = await imported({
      intervals: [interval('A', 1, 2, { row: 'r' }), interval('B', 3, 3, { row: 'skipped' })],
      comments: [
        { row: 'r', text: 'second', time: 2 },
        { row: 'r', text: 'first', time: 1 },
        { row: 'r', text: 'first', time: 3 },
        { row: 'skipped', text: 'lost' },
        { row: null, text: 'lost' },
      ],
    });
    expect(notes).toEqual(['first\n\nsecond']);
    expect(found).toEqual({ noLength: 1, commentOfNothing: 2 });
  });

  it('with only a time go to whoever was fronting, or else to the journal', async () => {
    const comment = (text, time, reach, otherwise) => {
      return { id: text, text, time: hour(time), reach, otherwise };
    };
    const { notes, journalEntries, found } = await imported({
      intervals: [interval('A', 1, 4), interval('B', 2, 4)],
      timedComments: [
        comment('all', 2, 'all-running', 'report'),
        comment('first', 3, 'first-running', 'report'),
        comment('kept', 4, 'all-running', 'journal'),
        comment('lost', 0, 'all-running', 'report'),
      ],
    });
    expect(notes).toEqual(['all\n\nfirst', 'all']);
    expect(journalEntries).toMatchObject([{ body: 'kept' }]);
    expect(found).toEqual({ commentOfNothing: 1 });
  });
});

describe('answering that they are not still fronting', () => {
  const intervals = [interval('A', 1, 'open'), interval('B', 2, 3)];
  const no = { running: 'end' };

  it('ends open entries when the file was exported', async () => {
    const { history } = await imported({ intervals, exportedAt: hour(9) }, no);
    expect(history).toEqual(['A 1-9', '+B 2-3']);
  });

  it('ends them at the latest time in a file that does not say', async () => {
    const journal = [{ id: 'j', body: 'Rain', createdAt: hour(4) }];
    expect((await imported({ intervals, journal }, no)).history).toEqual(['A 1-4', '+B 2-3']);
  });

  it('reports one that is left with no length', async () => {
    const { history, found } = await imported(
      { switches: [switchTo(1, 'A'), switchTo(2, 'B')] },
      no,
    );
    expect(history).toEqual(['A 1-2']);
    expect(found).toEqual({ openNoLength: 1 });
  });
});
