import { once } from 'node:events';
import { createServer } from 'node:net';
import which from 'which';
import { HOST } from './settings';

const REQUIRED_PROGRAMS = {
  java: 'Java 17 or newer',
  firebase: 'The Firebase CLI',
};

export async function assertProgramsInstalled(): Promise<void> {
  for (const [command, description] of Object.entries(REQUIRED_PROGRAMS)) {
    if (!(await which(command, { nothrow: true }))) {
      throw new Error(
        `${description} is required, but "${command}" is not on PATH.`,
      );
    }
  }
}

export async function assertPortsFree(ports: number[]): Promise<void> {
  for (const port of ports) {
    const server = createServer().listen(port, HOST);
    await once(server, 'listening').catch(() => {
      throw new Error(
        `Port ${port} is in use. Stop the process that listens on it and try again.`,
      );
    });
    await once(server.close(), 'close');
  }
}
