import { t } from './walker';

export async function help({ tab, screen, overlay }) {
  await tab('more');
  await screen('safety-plan', t('crisis.safetyPlan'), () =>
    overlay('safety-item', t('safetyPlan.addTo', { section: t('safetyPlan.warningSigns.title') })),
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
}
