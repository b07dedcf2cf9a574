import { MAX_BYTES } from '@/constants/file-limits';
import { listSnapshots } from '@/services/backups/snapshot.service';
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
  reasons,
  richSource,
  runSql,
  source,
  stored,
} from '@/testing/import-sources';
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
      const everywhere = filesUnder(`${context.path}-files`).filter((path) => /\.jpg$/.test(path));
      expect(everywhere.filter((path) => !path.endsWith(photosBefore[0]))).toEqual([]);
    }
  }

  it('leaves no row and no photo, whichever statement fails', async () => {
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

  it('leaves no row and no photo, whenever it is cancelled', async () => {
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

describe('photos', () => {
  const withPhotos = async () =>
    (await stored(context)).members.filter((one) => one.photoBase64).map(({ name }) => name);

  it('are shrunk, and one that is too large or no picture costs only itself', async () => {
    context.shrinkImage = async (bytes) => {
      if (bytes.length === 3) throw new Error('cannot decode');
      return bytes.subarray(0, 4);
    };
    const neverRead = jest.fn();
    const photos = {
      Good: photo(),
      Huge: { sizeBytes: MAX_BYTES.photo + 1, read: neverRead },
      Text: { sizeBytes: 5, read: () => Buffer.from('hello') },
      Broken: photo(''),
      Missing: { sizeBytes: 5, read: () => Promise.reject(new Error('damaged')) },
    };
    const members = Object.entries(photos).map(([name, one]) => ({ id: name, name, photo: one }));
    const result = await add(context, source({ members }));

    expect(result.added).toMatchObject({ members: 5, photos: 1 });
    expect(reasons(result)).toEqual({ photoTooLarge: 1, photoUnreadable: 3 });
    expect(neverRead).not.toHaveBeenCalled();
    expect(Buffer.from((await stored(context)).members[0].photoBase64, 'base64')).toHaveLength(4);
  });

  const step = (...ids) => ids.map((member) => ({ member, photo: photo(member) }));

  it('of the photo step go to members who have none, also those matched by name', async () => {
    await addMember(context, 'Bo');
    await givePhoto(context, await addMember(context, 'Cy'), 'mine');
    await add(context, source({ members: ['Ash', 'Bo', 'Cy', 'Di'] }));

    const zip = source({ photoStep: step('Ash', 'Bo', 'Cy', 'stranger') });
    const result = await add(context, zip);
    expect(result).toMatchObject({ added: { photos: 2 }, alreadyHere: { photos: 1 } });
    expect(reasons(result)).toEqual({ photoOfNobody: 1 });
    expect(await withPhotos()).toEqual(['Bo', 'Cy', 'Ash']);
    expect((await stored(context)).members[1].photoBase64).toBe(btoa('mine'));
    expect(addedInAll(await add(context, zip))).toBe(0);
  });

  it('of the photo step can come with the data, but not before it', async () => {
    await expect(add(context, source({ photoStep: step('Ash') }))).rejects.toThrow(
      'photosNeedData',
    );
    await add(context, source({ members: ['Ash'], photoStep: step('Ash') }));
    expect(await withPhotos()).toEqual(['Ash']);
  });
});
