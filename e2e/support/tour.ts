import { applyWording, i18n } from '@/locales/i18n';
import { DEFAULT_SETTINGS } from '@/types/settings';

import { SAMPLE_NOW, sampleExport } from './sample-system';

const t = (key, values = undefined) => i18n.t(key, values);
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
  await find('heading', t('importFlow.preview.title')).waitFor();
  await page.getByRole('button', { name: t('importFlow.preview.start'), exact: true }).click();
  applyWording({ ...DEFAULT_SETTINGS, ...settings });
  await find('button', t('importFlow.undo.start')).waitFor();
  await stop('import-summary');
  await tap(t('common.done'));
}

/** Between them, the parts open every route, with its sheets and main dialogs. */
export const TOUR = {
  async fronting({ stop, find, tab, tap, reach, overlay }) {
    await tab('home');
    await overlay('entry-sheet', t('front.chip', { details: 'Ash' }));
    await overlay('co-front-picker', t('front.addCoFront'));
    await tab('history');
    await overlay('new-entry', t('front.entry.add'));
    await overlay('jump', t('history.jump.title'));
    await overlay('who-was-fronting', t('history.at.title'));
    await overlay('past-entry', 'Juniper');
    // With large text a button stands in for the segments.
    const statistics = t('history.statistics');
    await find('radio', statistics).or(find('button', statistics)).click();
    await stop('statistics');
    // With large text the periods are behind one chip.
    if (await find('button', t('stats.range.label')).count()) await tap(t('stats.range.label'));
    await reach(t('stats.range.custom'), 'radio');
    await stop('custom-range');
  },

  async members({ tab, screen, overlay }) {
    await tab('members');
    await screen('new-member', t('members.add'));
    await screen('groups', t('members.groups'), async () => {
      await screen('group', 'Daytime', async () => {
        await screen('group-editor', t('groups.edit'));
        await overlay('group-members', t('groups.chooseMembers'));
      });
    });
    await screen('profile', 'Ash', async () => {
      await screen('member-editor', t('members.editProfile'), () =>
        overlay('group-picker', t('members.groups')),
      );
      await screen('member-history', t('members.history'));
      await overlay('merge-picker', t('members.merge.action'));
      await overlay('delete-member', t('members.delete.action'));
    });
  },

  async together({ tab, screen, overlay }) {
    await tab('together');
    await screen('notes', t('notes.title'), async () => {
      await screen('note-editor', t('notes.new'));
      await overlay('delete-note', t('notes.delete'));
    });
    await screen('channels', t('chat.title'), async () => {
      await overlay('new-channel', t('chat.newChannel'));
      await screen('chat', 'General', () => overlay('edit-message', 'Mika'));
    });
    await screen('journal', t('journal.title'), () =>
      screen('journal-entry', 'A good day', () => screen('journal-editor', t('journal.edit'))),
    );
    await screen('polls', t('polls.title'), async () => {
      await screen('poll-editor', t('polls.new'));
      await screen('poll', 'What shall we cook');
    });
  },

  async help({ tab, screen, overlay }) {
    await tab('more');
    await screen('safety-plan', t('crisis.safetyPlan'), () =>
      overlay(
        'safety-item',
        t('safetyPlan.addTo', { section: t('safetyPlan.warningSigns.title') }),
      ),
    );
    await screen('grounding', t('crisis.grounding'), async () => {
      await screen('senses', t('grounding.senses.title'));
      await screen('breathing', t('grounding.breathing.title'));
    });
    await screen('reminders', t('reminders.title'), () => overlay('reminder', t('reminders.add')));
    await screen('about', t('settings.about.title'), () =>
      overlay('licences', t('settings.about.fontLicence')),
    );
    await screen('crisis', t('crisis.button'), async () => {
      await overlay('crisis-country', t('settings.country'));
      await overlay('crisis-message', t('crisis.message.edit'));
      await screen('grounding-from-crisis', t('crisis.grounding'));
      await screen('safety-plan-from-crisis', t('crisis.safetyPlan'));
    });
  },

  async settings({ stop, find, tab, screen, overlay, choose }) {
    await tab('more');
    await screen('settings', t('settings.title'), async () => {
      await overlay('word', t('settings.word.title'));
      await overlay('language', t('settings.language'));
      await screen('export', t('backups.export'));
      await screen('backups', t('backups.title'), () =>
        overlay('restore', new RegExp(t('backups.reasons.import'))),
      );
      await screen('delete-all', t('backups.deleteAll.title'));
      await screen('import-again', t('importFlow.title'), async () => {
        await choose('package.json');
        await find('button', t('importFlow.chooseAnother')).waitFor();
        await stop('import-refused');
      });
    });
  },

  async importing({ stop, find, tab, tap, back, overlay, choose }) {
    await tab('more');
    await tap(t('settings.title'));
    await tap(t('importFlow.title'));
    await choose('fixtures/imports/prism/typical.prism');
    await find('textbox', t('importFlow.passphrase.label')).waitFor();
    await stop('import-passphrase');
    await back();
    await choose('fixtures/imports/simply-plural/export-2026.json');
    await find('heading', t('importFlow.preview.title')).waitFor();
    await stop('import-preview');
    await overlay('import-reasons', t('importFlow.kinds.notBroughtOver'));
    await overlay('import-matches', t('importFlow.match.everyone'));
  },
};
