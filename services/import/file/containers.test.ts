import { gzipSync } from 'fflate';

import { fileFromBytes } from '@/services/device/picked-file';
import { readContent, sampleBytes, toBytes, zipOf } from '@/testing/import-files';

import { readFile, unattended } from '../read-file';

const tuppers = (name) => ({ tuppers: [{ id: 1, name }] });
const gzipOf = (content) => gzipSync(toBytes(content));
const names = async (content) => (await readContent(content)).members.map(({ name }) => name);

const MEMBER_ID = '0123456789abcdef01234567';
const SIMPLY_PLURAL = { members: [{ _id: MEMBER_ID, name: 'Ash' }], frontHistory: [] };
const AVATARS = zipOf({ [`${MEMBER_ID}.png`]: 'picture' });

it.each([
  ['a gzip', sampleBytes('containers/system.json.gz')],
  ['a zip in a zip', sampleBytes('containers/zip-in-zip.zip')],
  ['a zipped export with no ending', zipOf({ 'README.txt': '[read me]', export: tuppers('Ash') })],
  ['a gzip in a zip', zipOf({ 'a.json.gz': gzipOf(tuppers('Ash')) })],
  ['a zip in a gzip', gzipOf(zipOf({ 'a.txt': tuppers('Ash') }))],
  ['one export twice', zipOf({ 'a.json': tuppers('Ash'), 'copy/a.json': tuppers('Ash') })],
])('reads %s like the file inside', async (_, content) => {
  const askExport = jest.fn();
  const { members } = await readFile(fileFromBytes(content), { ...unattended(), askExport });
  expect(members[0].name).toBe('Ash');
  expect(askExport).not.toHaveBeenCalled();
});

it('reads a zipped export that is not JSON', async () => {
  const archive = sampleBytes('ampersand/newest-v2.ampar');
  expect(await names(zipOf({ backup: archive }))).toEqual(await names(archive));
});

it('follows three archives and no more', async () => {
  const three = zipOf({ a: gzipOf(zipOf({ b: tuppers('Ash') })) });
  expect(await names(three)).toEqual(['Ash']);
  await expect(readContent(gzipOf(three))).rejects.toThrow('tooManyArchives');
});

it.each([
  ['export.json', SIMPLY_PLURAL],
  ['export.json.gz', gzipOf(SIMPLY_PLURAL)],
  ['export.zip', zipOf({ 'export.json': SIMPLY_PLURAL })],
])('uses an avatar zip that lies beside %s', async (name, content) => {
  const { photoStep } = await readContent(zipOf({ [name]: content, 'avatars.zip': AVATARS }));
  expect(photoStep).toMatchObject([{ member: MEMBER_ID }]);
  expect(await photoStep[0].photo.read()).toEqual(toBytes('picture'));
});

it('asks which of several exports is meant, also beside one that claims the whole zip', async () => {
  const pluralPort = { pluralport_version: '0.1', members: [{ id: 'm', name: 'Ash' }] };
  const zip = zipOf({
    'pluralport.json': pluralPort,
    'openplural.json': pluralPort,
    'settings.json': { theme: 'dark' },
    'old/tuppers.json': tuppers('Bo'),
    'old/older/tuppers.zip': zipOf({ 'tuppers.json': tuppers('Cy') }),
  });
  for (const [answer, name] of ['Ash', 'Bo', 'Cy'].entries()) {
    const askExport = jest.fn(async () => answer);
    const { members } = await readFile(fileFromBytes(zip), { ...unattended(), askExport });
    expect(askExport.mock.calls).toEqual([
      [['pluralport.json', 'old/tuppers.json', 'old/older/tuppers.zip']],
    ]);
    expect(members).toMatchObject([{ name }]);
  }
});

describe('a flipped bit', () => {
  it('is called damage', async () => {
    await expect(readContent(sampleBytes('containers/flipped.zip'))).rejects.toThrow('damaged');
  });

  it.each([
    ['a stored zip', zipOf({ 'a.json': tuppers('Ashley') }, { level: 0 })],
    ['a packed zip', zipOf({ 'a.json': tuppers('Ashley') })],
    ['a gzip', gzipOf(tuppers('Ashley'))],
  ])('never gives other data, anywhere in %s', async (_, whole) => {
    const outcomes = new Set();
    for (let bit = 0; bit < whole.length * 8; bit++) {
      const bytes = whole.slice();
      bytes[bit >> 3] ^= 1 << (bit % 8);
      outcomes.add(await names(bytes).then(String, (error) => error.name));
    }
    expect([...outcomes].sort()).toEqual(['AppError', 'Ashley']);
  });
});
