// Runs one job in a process of its own, and says when it has reached the step to be killed in.
import { writeSync } from 'node:fs';

import { JOBS, steadyHome } from './jobs';
import { watchSteps } from './steps';

const [job, folder, fatalStep] = process.argv.slice(2);
let steps = 0;

JOBS[job](
  watchSteps(steadyHome(folder), () => {
    // The parent answers with a kill, which lands somewhere in this step or soon after it.
    if (steps++ === Number(fatalStep)) writeSync(1, 'now');
  }),
);
