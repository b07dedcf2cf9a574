import { activities } from 'expo-widgets';

import { frontDisplay } from './front-display.ios';
import { isInForeground } from './presence';

jest.mock('expo', () => ({ requireOptionalNativeModule: () => ({}) }));
jest.mock('@/widgets/ios-layouts', () => ({}));
jest.mock('./presence', () => ({ isInForeground: jest.fn() }));
jest.mock('expo-widgets', () => {
  const running = new Set();
  const factory = {
    running,
    getInstances: () => [...running],
    start: jest.fn((props) => {
      const activity = {
        props,
        update: async (next) => (activity.props = next),
        end: async (policy) => policy === 'immediate' && running.delete(activity),
      };
      running.add(activity);
    }),
  };
  return { activities: factory, createWidget: () => ({}), createLiveActivity: () => factory };
});

const show = (headline, renew = false) =>
  frontDisplay.showActivity(headline && { title: '', headline, detail: '', colors: [] }, { renew });
const shown = () => activities.getInstances().map(({ props }) => props.headline);

beforeEach(async () => {
  activities.running.clear();
  isInForeground.mockReturnValue(true);
  await show('Ash');
  activities.start.mockClear();
});

test('a change updates the one activity, and nobody fronting ends it at once', async () => {
  await show('Bo');
  expect(shown()).toEqual(['Bo']);
  expect(activities.start).not.toHaveBeenCalled();
  await show(null);
  expect(shown()).toEqual([]);
});

test('renewing replaces it in the foreground, and only updates it in the background', async () => {
  await show('Bo', true);
  isInForeground.mockReturnValue(false);
  await show('Cy', true);
  expect(shown()).toEqual(['Cy']);
  expect(activities.start).toHaveBeenCalledTimes(1);
});

test('a refused start is reported, and leaves no old name showing', async () => {
  activities.start.mockImplementationOnce(() => {
    throw new Error('Live Activities are not supported');
  });
  await expect(show('Bo', true)).rejects.toThrow('not supported');
  expect(shown()).toEqual([]);
});
