import { addMember, createTestContext } from '@/testing/context';
import { importContent } from '@/testing/import-samples';

import { keepStatisticsReady } from './keep-ready';
import { prepareStatistics } from './stats.service';
import { switchFront } from '../front/front.service';

jest.mock('./stats.service');

test('statistics are prepared after an import, but not after a tap', async () => {
  const context = await createTestContext();
  const stop = keepStatisticsReady(context);

  await switchFront(context, await addMember(context, 'Ash'));
  await context.db.read(async () => undefined);
  expect(prepareStatistics).not.toHaveBeenCalled();

  await importContent(context, {
    user: { id: 'lantern' },
    alters: [{ id: 'bo', name: 'Bo' }],
    fronts: [
      { id: 'f', alter_id: 'bo', time_start: '2025-01-01T08:00Z', time_end: '2025-01-01T09:00Z' },
    ],
  });
  stop();
  expect(prepareStatistics).toHaveBeenCalledTimes(1);
});
