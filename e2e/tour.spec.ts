import { expect, setTextSize, test } from './support/app';
import { axeFaults, crisisButtonFaults, layoutFaults, settle } from './support/screen-checks';
import * as TOUR from './tour/parts';
import { arrive, createWalker } from './tour/walker';

// Set PICTURES to a folder to get a screenshot of every stop.
const PICTURES = process.env.PICTURES;
const CRISIS_SCREEN = /^crisis/;

const LOOKS = {
  light: {},
  dark: { browser: { colorScheme: 'dark' } },
  'high-contrast': { settings: { highContrast: true } },
  'large-german': {
    browser: { viewport: { width: 320, height: 640 }, colorScheme: 'dark' },
    settings: { language: 'de', font: 'dyslexic', highContrast: true },
    textSize: 200,
  },
};

// The fixture also fails each of these if any request leaves the app's own origin.
for (const [look, { browser = {}, settings = {}, textSize = 100 }] of Object.entries(LOOKS)) {
  test.describe(`every screen is accessible and keeps the crisis button in place: ${look}`, () => {
    test.use(browser);

    for (const [part, walk] of Object.entries(TOUR)) {
      test(part, async ({ page }) => {
        const faults = [];
        async function inspect(name) {
          await settle(page);
          if (PICTURES) await page.screenshot({ path: `${PICTURES}/${look}/${name}.png` });
          const found = [
            ...(await axeFaults(page)),
            ...(await layoutFaults(page)),
            ...(CRISIS_SCREEN.test(name) ? [] : await crisisButtonFaults(page)),
          ];
          faults.push(...found.map((fault) => `${name}: ${fault}`));
        }

        await setTextSize(page, textSize);
        // Every part arrives the same way, so one inspection of it is enough.
        await arrive(
          createWalker(page, part === 'importing' ? inspect : () => undefined),
          settings,
        );
        await walk(createWalker(page, inspect));
        expect(faults).toEqual([]);
      });
    }
  });
}
