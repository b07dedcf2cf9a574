import { strFromU8, unzipSync } from 'fflate';
import Papa from 'papaparse';

import { findingCounts, readContent, sampleBytes, zipOf } from '@/testing/import-files';

const FILES = Object.entries(unzipSync(sampleBytes('lighthouse/export.zip')));
const rowsOf = (bytes) => Papa.parse(strFromU8(bytes), { newline: '\n' }).data;
const csv = (rows, options) => Papa.unparse(rows, options);
const plain = (data) => ({ ...data, findings: data.findings.list() });
const inCapitals = (words) => (rows) =>
  csv(rows.map((row) => row.map((cell) => words[cell] ?? cell)));

const SAVED = {
  'quotes only where needed, and CRLF': csv,
  'semicolons and a byte order mark': (rows) => `\ufeff${csv(rows, { delimiter: ';' })}`,
  'a sep line': (rows) => `sep=;\r\n${csv(rows, { delimiter: ';' })}`,
  'Windows-1252': (rows) => Buffer.from(csv(rows), 'latin1'),
  'tabs and UTF-16': (rows) => Buffer.from(`\ufeff${csv(rows, { delimiter: '\t' })}`, 'utf16le'),
  'the line ends of an old Mac': (rows) => csv(rows, { newline: '\r' }),
  'a title, and empty rows and columns': (rows) =>
    csv([['Our export'], [], ...rows, ['', ''], []].map((row) => ['', ...row, '', ''])),
  'columns in another order': (rows) => csv(rows.map((row) => [...row].reverse())),
  'TRUE and FALSE': inCapitals({ true: 'TRUE', false: 'FALSE' }),
  'WAHR and FALSCH': inCapitals({ true: 'WAHR', false: 'FALSCH' }),
};

it.each(Object.keys(SAVED))('reads the same when saved with %s', async (way) => {
  const saved = FILES.map(([, bytes], place) => [`ours/${place}.csv`, SAVED[way](rowsOf(bytes))]);
  expect(plain(await readContent(zipOf(Object.fromEntries(saved))))).toEqual(
    plain(await readContent(sampleBytes('lighthouse/export.zip'))),
  );
});

it('counts a row of totals as unreadable, and makes no record of it', async () => {
  const withTotals = (rows) => csv([...rows, ['Total', ...rows[0].slice(2).fill(''), '2']]);
  const tables = FILES.map(([name, bytes]) => [
    name,
    /alters|systems|posts/.test(name) ? withTotals(rowsOf(bytes)) : bytes,
  ]);
  const data = await readContent(zipOf(Object.fromEntries(tables)));
  const clean = await readContent(sampleBytes('lighthouse/export.zip'));
  expect({ ...data, findings: null }).toEqual({ ...clean, findings: null });
  expect(findingCounts(data)).toEqual({ ...findingCounts(clean), unreadable: 3 });
});

it('reads writing with its author, its time and its formatting', async () => {
  const data = await readContent(sampleBytes('lighthouse/export.zip'));
  expect(data.journal[0]).toMatchObject({
    member: data.members[0].id,
    body: 'It was **very** quiet & dark.\n\n- oil\n- wicks',
    createdAt: Date.parse('2026-03-01T08:00Z'),
  });
  expect(findingCounts(data)).toEqual({
    chatCategories: 1,
    encryptedWishes: 1,
    lighthouseHoldsNoFronts: 1,
    linkedImages: 1,
    privateWriting: 1,
  });
});

const alters = 'alt_id,sys_id,name\n1,2,Ash';

it.each([
  ['1 < 2, *hugs*', '1 < 2, *hugs*'],
  ['<h2>Plan</h2><ol><li>a</li><li><em>b</em></li></ol><p>c</p>', '## Plan\n1. a\n1. *b*\n\nc'],
  [
    '<blockquote>so</blockquote><p><a href="https://a.example">it</a></p>',
    '> so\n\n[it](<https://a.example>)',
  ],
  ['<p><span style="color: red">$& kept</span><img src="data:image/png;base64,AA"></p>', '$& kept'],
  [`<p>${'<b>'.repeat(20_000)}deep</p>`, '**deep**'],
])('turns the editor’s HTML into Markdown (%#)', async (body, markdown) => {
  const posts = csv([{ j_id: 'j', body }]);
  const { journal } = await readContent(zipOf({ 'alters.csv': alters, 'posts.csv': posts }));
  expect(journal[0].body).toBe(markdown);
});

it('names a table that it cannot place', async () => {
  const data = await readContent(
    zipOf({ 'a.csv': alters, 'mine.csv': 'x,y\n1,2', 'none.csv': '' }),
  );
  expect(data.findings.list()[0]).toMatchObject({ kind: 'skipped', examples: ['mine.csv'] });
});

it.each([
  ['lighthouseOneTable', alters],
  ['brokenTable', zipOf({ 'alters.csv': `${alters}\n3,2,"Bo\n4,2,Cy` })],
  ['unknownApp', zipOf({ 'shopping.csv': 'name,amount\ntea,2' })],
])('refuses a file as %s', (cause, content) => expect(readContent(content)).rejects.toThrow(cause));
