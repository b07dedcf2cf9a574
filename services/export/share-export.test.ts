import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

import { MINUTE } from '@/constants/time';
import { getSettings } from '@/services/settings/settings.service';
import { addMember, createTestContext } from '@/testing/context';
import { filesUnder, givePhoto } from '@/testing/stored-data';
import { Cancelled } from '@/utils/pace';

import { shareExport } from './share-export';

const temporaryFiles = ({ path }) =>
  filesUnder(`${path}-files`).filter((name) => /^tmp/.test(name));
const lastExportAt = async (context) => (await getSettings(context)).lastExportAt;

async function createSystem() {
  const context = await createTestContext({ now: '2026-12-01T11:00:00Z' });
  await givePhoto(context, await addMember(context, 'Ash'), 'photo');
  return context;
}

afterEach(() => jest.restoreAllMocks());

it.each([
  ['full', /^porch-2026-12-0\d\.json$/, 'application/json', '"photoBase64":"cGhvdG8="', true],
  ['protected', /^porch-[\d-]+\.json\.age$/, 'application/octet-stream', '-> scrypt', true],
  ['pluralKit', /^porch-[\d-]+\.pk\.json$/, 'application/json', '"switches"', false],
  [
    'pluralPortJson',
    /^porch-[\d-]+\.pluralport\.json$/,
    'application/json',
    'pluralport_version',
    false,
  ],
  ['pluralPortZip', /^porch-[\d-]+\.pluralport\.zip$/, 'application/zip', 'openplural.json', false],
])('hands over %s, then removes it', async (kind, name, mimeType, content, isFull) => {
  const context = await createSystem();
  let shared;
  await shareExport(context, { kind, passphrase: 'a lantern' }, async (file) => {
    shared = { ...file, content: readFileSync(fileURLToPath(file.uri), 'latin1') };
    return { mayStillBeRead: false, outcome: 'saved' };
  });
  expect(shared).toMatchObject({ name: expect.stringMatching(name), mimeType });
  expect(shared.content).toContain(content);
  expect(temporaryFiles(context)).toEqual([]);
  expect(await lastExportAt(context)).toBe(isFull ? context.now() : null);
});

it.each(['cancelled', undefined])('notes no export when the outcome is %s', async (outcome) => {
  const context = await createSystem();
  await shareExport(context, { kind: 'full' }, async () => ({ mayStillBeRead: false, outcome }));
  expect([temporaryFiles(context), await lastExportAt(context)]).toEqual([[], null]);
});

it('leaves the file for a while where the other app may still be reading it', async () => {
  const context = await createSystem();
  const timer = jest.spyOn(global, 'setTimeout');
  await shareExport(context, { kind: 'full' }, async () => ({ mayStillBeRead: true }));
  expect(temporaryFiles(context)).toHaveLength(1);

  const index = timer.mock.calls.findIndex(([, delay]) => delay === 10 * MINUTE);
  clearTimeout(timer.mock.results[index].value);
  await timer.mock.calls[index][0]();
  expect(temporaryFiles(context)).toEqual([]);
});

it('leaves nothing, and notes no export, after a failure or a cancel', async () => {
  const context = await createSystem();
  const shareFile = jest.fn().mockRejectedValue(new Error('No app can take it'));
  await expect(shareExport(context, { kind: 'full' }, shareFile)).rejects.toThrow('No app');

  const controller = new AbortController();
  const options = {
    signal: controller.signal,
    onProgress: (done) => done === 1 && controller.abort(),
  };
  await expect(shareExport(context, { kind: 'full' }, shareFile, options)).rejects.toThrow(
    Cancelled,
  );

  expect(shareFile).toHaveBeenCalledTimes(1);
  expect([temporaryFiles(context), await lastExportAt(context)]).toEqual([[], null]);
});
