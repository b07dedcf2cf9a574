import { buffer } from 'node:stream/consumers';

import { applyWording } from '@/locales/i18n';
import { add, createMorning, createSystem, edit, h, storedSpans } from '@/testing/front';
import { importContent } from '@/testing/import-samples';
import { DEFAULT_SETTINGS } from '@/types/settings';
import { NOT_SURE_ID } from '@/utils/not-sure';

import { getCurrentFront, switchFront } from './front.service';
import { exportFull } from '../export/full-export';
import { pluralPortZip } from '../export/pluralport';
import { listMembers } from '../members/member-list.service';

const speak = (language) => applyWording({ ...DEFAULT_SETTINGS, language });
afterEach(() => speak('en'));

test('it needs no setting up, is named in the present language, and can be given away', async () => {
  const { context } = await createMorning();
  await switchFront(context, NOT_SURE_ID);
  speak('de');
  const [entry] = await getCurrentFront(context);
  expect(entry.member).toMatchObject({ name: 'Unklar, wer', isCustomFront: true });

  await edit(context, entry.id, { memberId: 'Cy' });
  expect(await getCurrentFront(context)).toMatchObject([{ memberId: 'Cy', startAt: h(12) }]);
});

test.each([
  ['full', exportFull],
  ['PluralPort', pluralPortZip],
])('a %s export from a phone in another language brings no second one', async (_, write) => {
  const [here, there] = [await createSystem([]), await createSystem([])];
  speak('de');
  await add(there, [NOT_SURE_ID], h(1), h(2));
  const file = new Uint8Array(await buffer(write(there)));
  speak('en');

  await importContent(here, file);
  await add(here, [NOT_SURE_ID], h(3), h(4));
  await importContent(here, file);
  expect(await listMembers(here)).toMatchObject([{ id: NOT_SURE_ID, name: 'Not sure who' }]);
  expect(await storedSpans(here)).toEqual([
    [NOT_SURE_ID, h(1), h(2)],
    [NOT_SURE_ID, h(3), h(4)],
  ]);
});
