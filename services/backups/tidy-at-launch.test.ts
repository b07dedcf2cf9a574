import { addMember, createTestContext } from '@/testing/context';
import { filesUnder, givePhoto } from '@/testing/stored-data';

import { tidyAtLaunch } from './tidy-at-launch';

test('a launch removes temporary files, picked copies and photos that nobody has', async () => {
  const context = await createTestContext();
  const used = await givePhoto(context, await addMember(context, 'Ash'), 'ash');
  await context.files.write('photos/left-behind.jpg', Buffer.of(1));
  await context.files.write('tmp/export/porch.json', Buffer.of(1));
  const clearCaches = jest.spyOn(context.files, 'clearCaches');

  await tidyAtLaunch(context);

  expect(filesUnder(`${context.path}-files`)).toEqual([used]);
  expect(clearCaches).toHaveBeenCalled();
});
