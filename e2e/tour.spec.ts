import { existsSync, renameSync } from 'node:fs';
import { join } from 'node:path';

import { expect, setTextSize, test } from './support/app';
import { axeFaults } from './support/axe';
import { crisisButtonFaults, layoutFaults, settle } from './support/screen-checks';
import * as TOUR from './tour/parts';
import { arrive, comeBack, createWalker } from './tour/walker';

// Set PICTURES to a folder to get a screenshot of every stop.
const PICTURES = process.env.PICTURES;
const CRISIS_SCREEN = /^crisis/;

// These two have the same elements as the light look, so of axe's rules only those on colour can differ.
const COLOUR_RULES = ['color-contrast', 'link-in-text-block'];

const LOOKS = {
  light: { browser: { reducedMotion: 'no-preference' } },
  dark: { browser: { colorScheme: 'dark' }, rules: COLOUR_RULES },
  'high-contrast': { settings: { highContrast: true }, rules: COLOUR_RULES },
  'large-german': {
    browser: { viewport: { width: 320, height: 640 }, colorScheme: 'dark' },
    settings: { language: 'de', font: 'dyslexic', highContrast: true },
    textSize: 200,
  },
};

/** Arrives once for each look, and gives later parts a copy of what the app had stored by then. */
async function startAtHome(walker, look, settings) {
  const context = walker.page.context();
  const saved = join(test.info().project.outputDir, `${look}.json`);
  if (existsSync(saved)) {
    await context.setStorageState(saved);
    return comeBack(walker, settings);
  }
  await arrive(walker, settings);
  const path = test.info().outputPath('stored.json');
  await context.storageState({ path, opfs: true });
  renameSync(path, saved);
}

// The fixture also fails each of these if any request leaves the app's own origin.
for (const [part, walk] of Object.entries(TOUR)) {
  for (const [look, { browser = {}, settings = {}, textSize = 100, rules }] of Object.entries(
    LOOKS,
  )) {
    test.describe(`every screen is accessible and clear of the crisis button: ${look}`, () => {
      test.use(browser);

      test(part, async ({ page }) => {
        const faults = [];
        async function inspect(name) {
          await settle(page);
          if (PICTURES) await page.screenshot({ path: `${PICTURES}/${look}/${name}.png` });
          const found = [
            ...(await axeFaults(page, rules)),
            ...(await layoutFaults(page)),
            ...(CRISIS_SCREEN.test(name) ? [] : await crisisButtonFaults(page)),
          ];
          faults.push(...found.map((fault) => `${name}: ${fault}`));
        }

        await setTextSize(page, textSize);
        const walker = createWalker(page, inspect);
        await startAtHome(walker, look, settings);
        await walk(walker, settings);
        expect(faults).toEqual([]);
      });
    });
  }
}
