import { t } from './walker';

export async function help({ page, stop, tap, reach, find, tab, screen, overlay }) {
  await tab('more');
  await screen('safety-plan', t('crisis.safetyPlan'), async () => {
    for (const [name, phone] of [
      ['Jo, our sister', '+1 202 555 0123'],
      ['The library', ''],
    ]) {
      await reach(t('safetyPlan.addTo', { section: t('safetyPlan.peopleAndPlaces.title') }));
      await find('textbox', t('safetyPlan.peopleAndPlaces.prompt')).fill(name);
      await find('textbox', t('safetyPlan.phone')).fill(phone);
      if (phone) await stop('safety-item');
      await tap(t('common.save'));
      await page.getByRole('dialog').waitFor({ state: 'detached' });
    }
    const value = t('safetyPlan.peopleAndPlaces.title');
    await tap(t('common.labelAndValue', { label: t('safetyPlan.reorder'), value }));
    await stop('safety-plan-order');
  });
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
    await find('button', t('crisis.message.edit')).scrollIntoViewIfNeeded();
    await stop('crisis-people');
    await overlay('crisis-message', t('crisis.message.edit'));
    await screen('grounding-from-crisis', t('crisis.grounding'));
    await screen('safety-plan-from-crisis', t('crisis.safetyPlan'));
  });
}
