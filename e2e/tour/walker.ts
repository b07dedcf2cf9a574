import { applyWording, i18n } from '@/locales/i18n';
import { DEFAULT_SETTINGS } from '@/types/settings';

import { SAMPLE_NOW, sampleExport } from '../support/sample-system';

export const t = (key, values = undefined) => i18n.t(key, values);
const startingWith = (text) =>
  new RegExp(`^${text.replace(/[.*+?^${}()|[\]\\]/g, '\\$&')}(?!\\p{L})`, 'u');

/** Ways to move through the app in any language. `stop` is called on each screen, sheet and dialog. */
export function createWalker(page, stop) {
  const find = (role, text) =>
    page.getByRole(role, { name: typeof text === 'string' ? startingWith(text) : text }).first();
  const tap = (text, role = 'button') => find(role, text).click();
  const back = () => page.getByRole('button', { name: t('common.back'), exact: true }).click();

  /** A long list draws only what is near the view, so what is further down is scrolled to. */
  async function reach(text, role = 'button') {
    for (let tries = 0; tries < 40 && !(await find(role, text).count()); tries++) {
      await page.waitForTimeout(100);
      if (tries > 4) await page.mouse.move(100, 400).then(() => page.mouse.wheel(0, 250));
    }
    await tap(text, role);
  }
  const open =
    (leave) =>
    async (name, text, inside = undefined) => {
      await reach(text);
      await stop(name);
      await inside?.();
      await leave();
    };

  async function choose(file) {
    const chooser = page.waitForEvent('filechooser');
    await tap(t('importFlow.start.choose'));
    await (await chooser).setFiles(file);
  }
  return {
    page,
    stop,
    find,
    tap,
    reach,
    back,
    choose,
    screen: open(back),
    overlay: open(() => page.keyboard.press('Escape')),
    async tab(name) {
      await tap(t(`navigation.${name}`), 'tab');
      await stop(name);
    },
  };
}

/** Opens an app that has arrived before. */
export async function comeBack({ page, find }, settings) {
  applyWording({ ...DEFAULT_SETTINGS, ...settings });
  await page.clock.setSystemTime(SAMPLE_NOW);
  await page.goto('/');
  await find('tab', t('navigation.home')).waitFor();
}

/** From a new install, through first launch and an import, to Home with the sample system. */
export async function arrive({ page, stop, find, tap, choose }, settings) {
  applyWording(DEFAULT_SETTINGS);
  await page.clock.setSystemTime(SAMPLE_NOW);
  await page.goto('/');
  for (const [title, next] of [
    ['onboarding.welcome', 'common.continue'],
    ['settings.word.title', 'common.continue'],
    ['onboarding.where', 'common.continue'],
    ['onboarding.begin', 'onboarding.import'],
  ]) {
    await find('heading', t(title)).waitFor();
    await stop(title);
    await tap(t(next));
  }
  await stop('import');
  await choose(sampleExport(settings));
  await find('heading', t('importPreview.title')).waitFor();
  await page.getByRole('button', { name: t('importPreview.start'), exact: true }).click();
  applyWording({ ...DEFAULT_SETTINGS, ...settings });
  await find('button', t('importResult.undo.start')).waitFor();
  await stop('import-summary');
  await tap(t('common.done'));
  await find('tab', t('navigation.home')).waitFor();
}
