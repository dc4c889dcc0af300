import { parseArgs } from 'node:util';
import { z } from 'zod';
import { BUNDLE_MODES } from '../stack/preview';
import { runWithStack, waitForStopSignal } from '../stack/runWithStack';
import { startSchedules } from '../stack/schedules';
import { APP_URL } from '../stack/settings';
import { runCommand } from './runCommand';

runCommand(async () => {
  const { manual = false, bundle } = parseArgs({
    options: { manual: { type: 'boolean' }, bundle: { type: 'string' } },
  }).values;
  const bundleMode = z.enum(BUNDLE_MODES).optional().parse(bundle);

  await runWithStack({ watch: !manual, bundleMode }, async () => {
    if (!manual) {
      await startSchedules();
    }
    console.log(`Rangebell is ready at ${APP_URL}`);
    await waitForStopSignal();
  });
});
