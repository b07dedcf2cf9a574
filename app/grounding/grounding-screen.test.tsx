import { screen } from '@testing-library/react-native';

import { phone } from '@/testing/phone';
import { createAppContext, press, renderApp, text } from '@/testing/render-app';

async function goThroughAnExercise() {
  await press('I need to talk to someone');
  await press('Grounding');
  await press(/^Something steady/);
  for (const step of [1, 2, 3, 4]) {
    await text(`Step ${step} of 4`);
    await press('Next');
  }
  await press('Done');
  await text(/Pick whichever feels easiest/);
}

test('grounding works while the database will not open', async () => {
  renderApp({ then: (_resolve, reject) => reject(new Error('file is not a database')) });
  await goThroughAnExercise();
});

test('paced breathing stops under the crisis screen', async () => {
  renderApp(await createAppContext());
  for (const name of ['More', 'Grounding', /^Paced breathing/, 'Start']) await press(name);
  await text('Stop');
  await press('I need to talk to someone');
  await press('Back');
  await text('Start');
});

test('grounding works while the app is locked, and leads nowhere else', async () => {
  phone.deviceLock.outcome = 'cancelled';
  renderApp(await createAppContext({ biometricLock: true }));
  await text('Locked');
  await goThroughAnExercise();
  await press('Back');
  await text('Talk to someone');
  expect(screen.queryByLabelText('Safety plan')).toBeNull();
});
