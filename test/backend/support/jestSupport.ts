import { EventEmitter, once } from 'node:events';
import { retry } from 'es-toolkit';
import { logger } from 'firebase-functions/logger';
import { createAccount } from './actions';
import { createTestContext, type TestContext } from './createTestContext';

/** Gives each test an empty project with one account, and mutes the logger. */
export function setUpAccount(setContext: (context: TestContext) => void): void {
  let context: TestContext;

  beforeEach(async () => {
    jest.spyOn(logger, 'write').mockImplementation();
    jest.spyOn(logger, 'warn').mockImplementation();
    jest.spyOn(logger, 'error').mockImplementation();
    context = createTestContext();
    setContext(context);
    await createAccount(context);
  });

  afterEach(async () => {
    jest.restoreAllMocks();
    await context.dispose();
  });
}

/** The next readWallet on Base reads the chain at once, but settles only after release(). */
export function delayNextRead({ chainReader }: TestContext) {
  const events = new EventEmitter();
  const released = once(events, 'release');
  const readWallet = chainReader.readWallet.bind(chainReader);
  const spy = jest
    .spyOn(chainReader, 'readWallet')
    .mockImplementation((network, wallet) => {
      const reading = readWallet(network, wallet);
      if (network !== 'base') {
        return reading;
      }
      spy.mockRestore();
      events.emit('start');
      return reading.finally(() => released);
    });
  return {
    started: once(events, 'start'),
    release: () => events.emit('release'),
  };
}

/** Repeats `assertion` until it passes. */
export function waitUntil(assertion: () => unknown): Promise<unknown> {
  return retry(async () => assertion(), { retries: 500, delay: 50 });
}
