/** Both ways against the `age` tool, which has to be installed. */
import { execFileSync } from 'node:child_process';
import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { buffer } from 'node:stream/consumers';

import { fileFromBytes } from '@/services/device/picked-file';
import { readFile, unattended } from '@/services/import/read-file';
import { addMember, createTestContext, scratchFolder } from '@/testing/context';
import { readContent } from '@/testing/import-files';
import { importContent } from '@/testing/import-samples';
import { stored } from '@/testing/import-sources';
import { addHistory, givePhoto } from '@/testing/stored-data';
import { Cancelled, Pace } from '@/utils/pace';

import { protect } from './age-passphrase';
import { exportFull } from './full-export';

const PASSPHRASE = ' la lanterne 🌙 é ';

// The tool takes a passphrase only from a terminal.
const TYPE_IT = `
import os, pty, sys, time
pid, terminal = pty.fork()
if pid == 0: os.execvp('age', ['age'] + sys.argv[2:])
try:
    while shown := os.read(terminal, 999):
        if shown.rstrip().endswith(b':'):
            time.sleep(0.1)
            os.write(terminal, os.fsencode(sys.argv[1]) + b'\\n')
except OSError: pass
sys.exit(os.waitstatus_to_exitcode(os.waitpid(pid, 0)[1]))`;

function age(mode, bytes) {
  const [input, output] = [join(scratchFolder(), 'in'), join(scratchFolder(), 'out')];
  writeFileSync(input, bytes);
  execFileSync('python3', ['-c', TYPE_IT, PASSPHRASE, mode, '-o', output, input]);
  return readFileSync(output);
}

let plain;
let sealed;
let records;
beforeAll(async () => {
  const context = await createTestContext();
  const ash = await addMember(context, 'Ash');
  await givePhoto(context, ash, 'photo');
  // Enough for several of the format's 64 KiB chunks.
  await addHistory(context, ash, 1500);
  records = await stored(context);
  plain = await buffer(exportFull(context));
  sealed = await buffer(protect(exportFull(context), PASSPHRASE, new Pace()));
});

it('is opened by the age tool', () => {
  expect(sealed.includes('Ash"')).toBe(false);
  expect(age('--decrypt', sealed).equals(plain)).toBe(true);
});

it.each([
  ['Porch', () => sealed],
  ['the age tool', () => age('--passphrase', plain)],
])('reads back what %s protected, photos too', async (_, file) => {
  const other = await createTestContext();
  await importContent(other, file(), { passphrase: PASSPHRASE, mode: 'replace' });
  expect(await stored(other)).toEqual(records);
});

it('asks again after a wrong passphrase, and stops when the user gives up', async () => {
  const askPassphrase = jest.fn().mockResolvedValueOnce('wrong').mockResolvedValueOnce(PASSPHRASE);
  const read = () => readFile(fileFromBytes(sealed), { ...unattended(), askPassphrase });
  await (await read()).members[0].photo.read();
  expect(askPassphrase.mock.calls).toEqual([[false], [true]]);

  askPassphrase.mockRejectedValue(new Cancelled());
  await expect(read()).rejects.toBeInstanceOf(Cancelled);
});

const withHeader = (from, to) => Buffer.from(sealed.toString('latin1').replace(from, to), 'latin1');

it.each([
  ['needsPassphrase', () => sealed, undefined],
  ['encryptedForKey', () => withHeader('scrypt', 'X25519'), undefined],
  ['passphraseTooCostly', () => withHeader(' 17\n', ' 22\n'), undefined],
  ['damaged', () => sealed.subarray(0, 100), undefined],
  ['damaged', () => sealed.subarray(0, -1), PASSPHRASE],
  ['damaged', () => Buffer.from(sealed).fill(0, 100_000, 100_004), PASSPHRASE],
])('refuses a file as %s', async (cause, file, passphrase) => {
  await expect(readContent(file(), passphrase)).rejects.toThrow(cause);
});
