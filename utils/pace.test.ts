import { Cancelled, Pace } from './pace';

afterEach(() => jest.restoreAllMocks());

it('lets timers run during long work, and stops when one cancels it', async () => {
  let clock = 0;
  jest.spyOn(Date, 'now').mockImplementation(() => clock);
  const controller = new AbortController();
  setTimeout(() => controller.abort(), 0);

  const work = new Pace({ signal: controller.signal }).each(Array(10_000).fill(0), () => clock++);
  await expect(work).rejects.toBeInstanceOf(Cancelled);
  expect(clock).toBeLessThan(500);
});
