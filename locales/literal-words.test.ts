import { spawnSync } from 'node:child_process';

const REFUSED = [
  '<Text>Save</Text>',
  '<Text>OK</Text>',
  "<Text>{'Save'}</Text>",
  '<Text>{`${count} notes`}</Text>',
  '<Row label="Save" />',
  '<Row spokenLabel="Save" />',
  '<Row aria-label="Save" />',
  '<Row detail={`${count} notes`} />',
  "<Row title={name ?? 'Nobody'} />",
  "<Row options={[{ value: 'save', label: 'Save' }]} />",
  "showToast({ message: 'Saved.' })",
  "confirm({ confirmLabel: isNew ? t('common.add') : 'Save' })",
];
const ALLOWED = [
  '<Row label={t(\'common.save\')} icon="add" />',
  '<Field enterKeyHint="done" />',
  '<Text>{`${first} · ${second}`}</Text>',
  "<Row detail={kind === 'note' ? t('notes.body') : undefined} />",
  "describeRow({ label: 'common.save' })",
];

test('lint refuses words written into a screen, and nothing else', () => {
  const lines = [...REFUSED, ...ALLOWED];
  const { stdout } = spawnSync(
    'npx',
    ['eslint', '--format', 'json', '--stdin', '--stdin-filename', 'app/sample-screen.tsx'],
    { input: lines.join(';\n'), encoding: 'utf8' },
  );
  const refused = JSON.parse(stdout)[0]
    .messages.filter(({ message }) => message.includes('locales/'))
    .map(({ line }) => lines[line - 1]);
  expect(refused).toEqual(REFUSED);
});
