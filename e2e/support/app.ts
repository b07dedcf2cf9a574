import { rm } from 'node:fs/promises';

import { test as base, expect } from '@playwright/test';

export { expect };

/** Any uncaught error in the page, and any request beyond its own origin, fails the test. */
export const test = base.extend({
  // A profile on disk, as a user has. A private window's files take five times as long to write.
  context: async ({ playwright, launchOptions }, provide, info) => {
    const profile = info.outputPath('profile');
    const context = await playwright.chromium.launchPersistentContext(profile, launchOptions);
    await provide(context);
    await context.close();
    await rm(profile, { recursive: true });
  },
  page: async ({ context, baseURL }, provide) => {
    const [page] = context.pages();
    const faults = [];
    page.on('pageerror', (error) => faults.push(error.message));
    // A test that expects a request answers it with `page.route`, which comes before this.
    await context.route(
      (url) => url.protocol.startsWith('http') && url.origin !== baseURL,
      (route) => {
        faults.push(`request to ${route.request().url()}`);
        return route.abort();
      },
    );
    await provide(page);
    expect(faults).toEqual([]);
  },
});

const named = (name) => (typeof name === 'string' ? { name, exact: true } : { name });

/** Controls by role and label. Screens that are covered are left out. */
export const control = (page, role, name) => page.getByRole(role, named(name));
export const button = (page, name) => control(page, 'button', name);
export const field = (page, name) => control(page, 'textbox', name);
export const heading = (page, name) => control(page, 'heading', name);
export const openTab = (page, name) => control(page, 'tab', name).click();
export const goBack = (page) => button(page, 'Back').click();

/** Text on the screen or sheet in front. */
export const shown = (page, words) =>
  page
    .getByText(words, { exact: typeof words === 'string' })
    .and(page.locator(':not([inert] *, body > [aria-live])'));

/** A new install, through first launch to the given last choice. */
export async function launch(page, choice = /^Skip for now/) {
  await page.goto('/');
  for (const title of ['Welcome to Porch', 'Your word', 'Where are you?']) {
    await expect(heading(page, title)).toBeVisible({ timeout: 120_000 });
    await button(page, 'Continue').click();
  }
  await button(page, choice).click();
}

export async function openSettings(page) {
  await openTab(page, 'More');
  await button(page, 'Settings').click();
}

/** Creates members through the editor, and ends on the Members tab. */
export async function createMembers(page, ...names) {
  await openTab(page, 'Members');
  for (const name of names) {
    await button(page, 'Add member').click();
    await field(page, 'Name').fill(name);
    await button(page, 'Save').click();
    await expect(heading(page, 'Members')).toBeVisible();
  }
}

export async function longPress(locator) {
  await locator.click({ delay: 800 });
}

/** Before `launch`: the browser's text size, as a percentage. */
export function setTextSize(page, percent) {
  return page.addInitScript((size) => {
    const sheet = new CSSStyleSheet();
    sheet.replaceSync(`html { font-size: ${size}% }`);
    document.adoptedStyleSheets = [sheet];
  }, percent);
}
