import { switchFront } from '@/services/front/front.service';
import { writeLocalState } from '@/services/settings/local-state.service';
import { getSettings, updateSettings } from '@/services/settings/settings.service';
import { addMember, createTestContext } from '@/testing/context';
import { sampleBytes } from '@/testing/import-files';
import { importContent, inPlainTerms } from '@/testing/import-samples';
import {
  add,
  addedInAll,
  interval,
  photo,
  plan,
  richSource,
  runSql,
  source,
  stored,
} from '@/testing/import-sources';
import { listSnapshots } from '@/testing/snapshots';
import { filesUnder, givePhoto, readEverything } from '@/testing/stored-data';
import { Cancelled } from '@/utils/pace';

import { PlanChanged, planImport, prepareImport, runImport, undoImport } from './import.service';

const SAMPLE = sampleBytes('simply-plural/export-2026.json');

let context;
let onStatement;
beforeEach(async () => {
  onStatement = undefined;
  context = await createTestContext({ onStatement: (sql) => onStatement?.(sql) });
});

const photoFiles = () => context.files.names('photos');

it('acceptance 8: adding the same file again adds nothing and changes no record', async () => {
  expect(addedInAll(await importContent(context, SAMPLE))).toBeGreaterThan(20);
  const before = await readEverything(context);

  const again = await importContent(context, SAMPLE);
  expect(addedInAll(again)).toBe(0);
  expect(await readEverything(context)).toEqual(before);
  expect(again.snapshotId).toBeNull();
  expect(await listSnapshots(context)).toHaveLength(1);
});

it('acceptance 9: nested groups keep their tree and their members', async () => {
  await importContent(context, SAMPLE);
  const { groups } = inPlainTerms(await stored(context));
  expect(groups).toHaveLength(4);
  expect(groups).toEqual(
    expect.arrayContaining([
      { path: ['Everyday'], members: ['Juno 🌙', 'Tomás', 'Wren'] },
      { path: ['Everyday', 'Littles'], members: ['Pip'] },
      { path: ['Everyday', 'Littles', 'Bedtime crew'], members: ['Pip'] },
      { path: ['Empty shelf'], members: [] },
    ]),
  );
});

describe.each(['add', 'replace'])('an import (%s) that does not finish', (mode) => {
  let before;
  let photosBefore;
  beforeEach(async () => {
    await givePhoto(context, await addMember(context, 'Here'), 'mine');
    before = await readEverything(context);
    photosBefore = await photoFiles();
  });

  /** Interrupts at the first step, then the second, and so on, until an import gets through. */
  async function interruptEverywhere(attempt, expectedError) {
    for (let step = 1; ; step++) {
      let left = step;
      const planned = await plan(context, richSource(), { mode });
      const error = await attempt(planned, () => --left === 0).then(
        () => null,
        (failure) => failure,
      );
      onStatement = undefined;
      if (!error) return step;
      expectedError(error);
      expect(await readEverything(context)).toEqual(before);
      expect(await photoFiles()).toEqual(photosBefore);
      expect(await listSnapshots(context)).toEqual([]);
      const everywhere = filesUnder(`${context.path}-files`).filter((path) => /\.jpg$/.test(path));
      expect(everywhere.filter((path) => !path.endsWith(photosBefore[0]))).toEqual([]);
    }
  }

  it('leaves no row, photo or snapshot, whichever statement fails', async () => {
    const steps = await interruptEverywhere(
      (planned, isTime) => {
        onStatement = (sql) => {
          if (!/^\s*(SELECT|ROLLBACK)/.test(sql) && isTime()) throw new Error('injected');
        };
        return runImport(context, planned);
      },
      (error) => expect(error.message).toBe('injected'),
    );
    expect(steps).toBeGreaterThan(20);
  });

  it('leaves no row, photo or snapshot, whenever it is cancelled', async () => {
    const steps = await interruptEverywhere(
      (planned, isTime) => {
        const controller = new AbortController();
        onStatement = () => isTime() && controller.abort();
        return runImport(context, planned, { signal: controller.signal });
      },
      (error) => expect(error).toBeInstanceOf(Cancelled),
    );
    expect(steps).toBeGreaterThan(20);
  });

  it('leaves no row and no photo when a later photo finds the disk full', async () => {
    const members = ['A', 'B'].map((name) => ({ id: name, name, photo: photo(name) }));
    context.shrinkImage = async (bytes) => {
      if (bytes.at(-1) === 'B'.charCodeAt(0)) throw new Error('ENOSPC');
      return bytes;
    };
    await expect(add(context, source({ members }), { mode })).rejects.toThrow('ENOSPC');
    expect(await readEverything(context)).toEqual(before);
    expect(await photoFiles()).toEqual(photosBefore);
  });
});

it('can be cancelled while repairing and planning', async () => {
  const task = { signal: AbortSignal.abort() };
  await expect(prepareImport(context, richSource(), task)).rejects.toBeInstanceOf(Cancelled);
  const incoming = await prepareImport(context, richSource());
  await expect(planImport(context, incoming, {}, task)).rejects.toBeInstanceOf(Cancelled);
});

it('reports progress that only goes forward and ends at 1', async () => {
  const seen = [];
  await runImport(context, await plan(context, richSource()), {
    onProgress: (at) => seen.push(at),
  });
  expect(seen.length).toBeGreaterThan(5);
  expect(seen).toEqual([...seen].sort((a, b) => a - b));
  expect(seen.at(-1)).toBe(1);
});

describe('a plan that records have overtaken', () => {
  it('runs if its preview still holds', async () => {
    await addMember(context, 'Here');
    const planned = await plan(context, richSource());
    await addMember(context, 'Unrelated');
    expect((await runImport(context, planned)).added.members).toBe(3);
  });

  it.each([
    ['a matched member was deleted', {}, () => runSql(context, 'DELETE FROM members')],
    ['someone began fronting', {}, (id) => switchFront(context, id)],
    ['the file was imported meanwhile', {}, () => add(context, richSource())],
    ['there is more to replace', { mode: 'replace' }, () => addMember(context, 'New')],
  ])('is refused if %s', async (_, choices, change) => {
    const id = await addMember(context, 'Ash');
    const planned = await plan(context, richSource(), choices);
    await change(id);
    const before = await readEverything(context);
    await expect(runImport(context, planned)).rejects.toBeInstanceOf(PlanChanged);
    expect(await readEverything(context)).toEqual(before);
  });

  it('does not replace what was recorded after its snapshot', async () => {
    context.shrinkImage = async (bytes) => addMember(context, 'Just now').then(() => bytes);
    await expect(add(context, richSource(), { mode: 'replace' })).rejects.toBeInstanceOf(
      PlanChanged,
    );
    expect((await stored(context)).names).toEqual(['Just now']);
  });
});

describe('Replace with another app’s file', () => {
  it('says what will go, and keeps settings, reminders and the crisis message', async () => {
    await add(context, richSource());
    await updateSettings(context, { language: 'de' });
    await runSql(context, "INSERT INTO reminders VALUES ('r', '08:00', '[1]', 1)");
    await runSql(context, "INSERT INTO crisis_message VALUES (1, 'Help', 1)");
    const file = source({ members: ['Ash'], intervals: [interval('Ash', 1, 'open')] });

    const planned = await plan(context, file, { mode: 'replace' });
    expect(planned.preview.willRemove).toMatchObject({ members: 3, photos: 1, reminders: 0 });
    await runImport(context, planned);
    const all = await stored(context);
    expect(all.history).toEqual(['Ash 1-']);
    expect(all).toMatchObject({
      groups: [],
      chatMessages: [],
      reminders: [{ id: 'r' }],
      crisisMessage: { body: 'Help' },
      settings: { language: 'de' },
    });
    expect(await photoFiles()).toEqual([]);
  });

  it('is refused for a file that holds nothing', async () => {
    await addMember(context, 'Here');
    expect((await plan(context, source())).preview.offersReplace).toBe(false);
    await expect(add(context, source(), { mode: 'replace' })).rejects.toThrow('nothingToReplace');
  });
});

describe('undoing an import', () => {
  it.each(['add', 'replace'])('puts back what was there before %s', async (mode) => {
    await givePhoto(context, await addMember(context, 'Here'), 'mine');
    const before = await stored(context);
    await undoImport(context, await add(context, richSource(), { mode }));
    expect(await stored(context)).toEqual(before);
    expect(await photoFiles()).toHaveLength(1);
  });

  it('is still possible after cancelled imports, from a snapshot that names the file', async () => {
    const first = await runImport(context, await plan(context, richSource()), {
      fileName: 'sheaf.json',
    });
    for (let tries = 0; tries < 6; tries++) {
      const controller = new AbortController();
      const task = { signal: controller.signal, onProgress: () => controller.abort() };
      await expect(
        runImport(context, await plan(context, source({ members: ['Cy'] })), task),
      ).rejects.toBeInstanceOf(Cancelled);
    }
    expect(await listSnapshots(context)).toMatchObject([
      { id: first.snapshotId, source: { appName: 'Sheaf', fileName: 'sheaf.json' } },
    ]);
  });

  it('knows whether anything was recorded since', async () => {
    const result = await add(context, richSource());
    await updateSettings(context, { firstLaunchDone: true });
    await context.db.write((session) => writeLocalState(session, 'draft', 'unsent'));
    expect(result.recordedSince()).toBe(false);
    await addMember(context, 'Later');
    expect(result.recordedSince()).toBe(true);
    expect((await getSettings(context)).firstLaunchDone).toBe(true);
  });
});
