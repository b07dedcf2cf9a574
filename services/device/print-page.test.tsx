import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';

import { printPage } from './print-page';

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));

test('the PDF is handed on, and the copy that Expo wrote to the cache is removed', async () => {
  const written = new File(Paths.cache, 'Print', 'page.pdf');
  printToFileAsync.mockImplementation(async ({ html }) => {
    written.create({ intermediates: true });
    written.write(`%PDF ${html}`);
    return { uri: written.uri, numberOfPages: 1 };
  });
  expect(String(Buffer.from(await printPage('<p>page</p>')))).toBe('%PDF <p>page</p>');
  expect(written.exists).toBe(false);
});
