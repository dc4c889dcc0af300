import { parseArgs } from 'node:util';
import { runJob } from '../stack/jobs';
import { runWithStack, waitForStopSignal } from '../stack/runWithStack';
import { startSchedules } from '../stack/schedules';
import { APP_URL } from '../stack/settings';
import { runCommand } from './runCommand';

runCommand(async () => {
  const { manual = false, optimized = false } = parseArgs({
    options: { manual: { type: 'boolean' }, optimized: { type: 'boolean' } },
  }).values;

  await runWithStack({ watch: !manual, optimized }, async () => {
    if (!manual) {
      await Promise.all([runJob('refreshPools'), runJob('checkPositions')]);
      startSchedules();
    }
    console.log(`Rangebell is ready at ${APP_URL}`);
    await waitForStopSignal();
  });
});
