// Runs one job in a process of its own, and says when it has reached the step to be killed in.
import { writeSync } from 'node:fs';

import { JOBS, steadyHome } from './jobs';
import { watchSteps } from './steps';

const [job, folder, fatalStep, manner] = process.argv.slice(2);
let steps = 0;

JOBS[job](
  watchSteps(steadyHome(folder), () => {
    if (steps++ !== Number(fatalStep)) return;
    // The parent answers with a kill, which lands in this step or soon after, unless we wait for it.
    writeSync(1, 'now');
    if (manner === 'wait') Atomics.wait(new Int32Array(new SharedArrayBuffer(4)), 0, 0, 60_000);
  }),
);
