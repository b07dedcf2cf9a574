import { createQueue } from '@/utils/queue';

const FILE_CHANGES = ['write', 'copy', 'move', 'remove'];
const DRIVER_CHANGES = ['exec', 'rows', 'copyTo', 'setAside'];
const READS = /^\s*(select|pragma (user_version$|quick_check))/i;

/**
 * The same home, calling `onStep(name, ...arguments)` before each thing that it does to the disk.
 * Steps run one at a time, so the files stand still meanwhile. Throwing makes the step fail.
 */
export function watchSteps(home, onStep) {
  const queue = createQueue();

  function watch(target, names) {
    const watched = { ...target };
    for (const name of names) {
      watched[name] = (...args) =>
        queue(async () => {
          if (name !== 'rows' || !READS.test(args[0])) onStep(name, ...args);
          return target[name](...args);
        });
    }
    return watched;
  }

  return {
    ...home,
    files: watch(home.files, FILE_CHANGES),
    async openDriver() {
      const driver = await home.openDriver();
      const openSide = async (source) =>
        watch(await driver.openSide(source), ['exec', 'rows', 'install']);
      return { ...watch(driver, DRIVER_CHANGES), openSide };
    },
  };
}
