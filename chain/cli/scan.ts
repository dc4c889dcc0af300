import { runScanCommand } from './runScanCommand';

runScanCommand(process.argv.slice(2), process.env, console).then(exitCode => {
  process.exitCode = exitCode;
});
