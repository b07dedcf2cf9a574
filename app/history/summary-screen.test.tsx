import { waitFor } from '@testing-library/react-native';

import { DAY, HOUR } from '@/constants/time';
import { printPage } from '@/services/device/print-page';
import { shareFile } from '@/services/device/share-file';
import { getLastSummaryEnd } from '@/services/summary/last-summary.service';
import { addMember } from '@/testing/context';
import { storeEntry } from '@/testing/front';
import { control, createAppContext, press, renderApp } from '@/testing/render-app';

jest.mock('@/services/device/print-page', () => ({ printPage: jest.fn() }));
jest.mock('@/services/device/share-file', () => ({ shareFile: jest.fn() }));

test('on a phone the previewed page is shared as a PDF, which is then removed', async () => {
  printPage.mockResolvedValue(Uint8Array.of(37, 80, 68, 70));
  shareFile.mockResolvedValue({ mayStillBeRead: false });
  const context = await createAppContext();
  const ash = await addMember(context, 'Ash');
  await storeEntry(context, ash, Date.now() - DAY, Date.now() - DAY + HOUR, { notes: 'private' });
  renderApp(context);
  for (const label of [
    'History',
    'Statistics',
    'Make a summary',
    'Initials instead of names',
    'Preview',
  ]) {
    await press(label);
  }
  const { html } = (await control('Fronting summary')).props.source;
  expect(html).not.toMatch(/Ash|private/);

  await press('Share as PDF');
  const tomorrow = { ...context, now: () => Date.now() + DAY };
  await waitFor(async () => expect(await getLastSummaryEnd(tomorrow)).not.toBeNull());
  expect(printPage).toHaveBeenCalledWith(html);
  const [{ uri, name, mimeType }] = shareFile.mock.calls[0];
  expect([name, mimeType]).toEqual([
    expect.stringMatching(/^porch-[\d-]+\.pdf$/),
    'application/pdf',
  ]);
  await expect(context.files.read(uri.slice(uri.lastIndexOf('tmp/')))).rejects.toThrow();
});
