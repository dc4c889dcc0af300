import { runScanCommand } from './runScanCommand';

// A reader such as head closes the pipe early.
process.stdout.on('error', (error: NodeJS.ErrnoException) => {
  if (error.code !== 'EPIPE') {
    throw error;
  }
});

runScanCommand(process.argv.slice(2), process.env, console).then(exitCode => {
  process.exitCode = exitCode;
});
