import { JOB_NAMES, runJob } from '../stack/jobs';
import { runCommand } from './runCommand';

runCommand(async () => {
  const name = JOB_NAMES.find(jobName => jobName === process.argv[2]);
  if (!name) {
    throw new Error(`Usage: npm run job -- ${JOB_NAMES.join('|')}`);
  }
  await runJob(name);
  console.log(`${name} finished`);
});
