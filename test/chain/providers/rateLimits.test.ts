import { createRpcClients } from '@rangebell/chain';
import { MINUTE_MS, type KnownPosition } from '@rangebell/core';
import { after, range } from 'es-toolkit';
import type { LocalPosition, RpcCall } from '../../../dev/chains';
import {
  startReaderFixture,
  toRef,
  type ReaderFixture,
  type TestWallet,
} from '../support/readerFixture';

let fixture: ReaderFixture;
let wallet: TestWallet;
let first: LocalPosition;
let second: LocalPosition;
let third: LocalPosition;
let knownPositions: KnownPosition[];

beforeAll(async () => {
  fixture = await startReaderFixture(['uniswap_v3']);
  wallet = fixture.createWallet();
  first = await wallet.mintPosition(await fixture.createPool('uniswap_v3'));
  second = await wallet.mintPosition(
    await fixture.createPool('uniswap_v3', { feePips: 3000 }),
  );
  third = await wallet.mintPosition(first.pool);
  knownPositions = (await wallet.read()).positions;
});
afterAll(() => fixture.stop());
beforeEach(() => fixture.resetProxy());

function rateLimitCalls(isLimited: (call: RpcCall) => boolean) {
  fixture.proxy.setOptions({
    interceptRequest: calls =>
      calls.some(isLimited) ? { status: 429, body: {} } : undefined,
  });
}

function waitForRefusals(refusalCount: number): Promise<void> {
  return new Promise(resolve => {
    const countRefusal = after(refusalCount, resolve);
    rateLimitCalls(() => {
      countRefusal();
      return true;
    });
  });
}

describe('a rate limit on every read of one position', () => {
  beforeEach(() =>
    rateLimitCalls(call =>
      JSON.stringify(call).includes(second.pool.poolAddress.slice(2)),
    ),
  );

  test('makes only that position unreadable', async () => {
    expect(await wallet.read(knownPositions)).toMatchObject({
      positions: [first, third].map(toRef),
      unreadable: [toRef(second)],
      burned: [],
      transferred: [],
    });
  });

  test('makes only its wallet unreadable in a check', async () => {
    const { owner } = await fixture.createWallet().mintPosition(first.pool);

    const check = await fixture.createReader().checkWallets('base', [
      { owner: wallet.owner, knownPositions },
      { owner, knownPositions: [] },
    ]);

    expect(check.unreadableOwners).toEqual(new Set([wallet.owner]));
    expect(check.changedOwners).toEqual(new Set([owner]));
  });

  test('fails the read when that position is not known yet', async () => {
    await expect(wallet.read(knownPositions.slice(0, 1))).rejects.toMatchObject(
      { kind: 'rate_limited' },
    );
  });
});

test('a rate limit on every call is not searched position by position', async () => {
  rateLimitCalls(({ method }) => method === 'eth_call');

  await expect(wallet.read(knownPositions)).rejects.toMatchObject({
    kind: 'rate_limited',
  });

  // The request, its 7 retries and 1 probe.
  expect(fixture.proxy.stats.callCountByMethod.eth_call).toBe(9);
});

test('a burst of reads waits its turn instead of using up every retry at once', async () => {
  const readCount = 40;
  const maxAttempts = 8;
  const reader = fixture.createReader();
  await reader.readPoolTicks('base', []);
  fixture.resetProxy();
  rateLimitCalls(() => true);

  const reads = range(readCount).map(() => reader.readPoolTicks('base', []));
  await Promise.race(reads).catch(() => fixture.proxy.setOptions({}));
  const refusedCount = fixture.proxy.stats.requestCount;
  await Promise.allSettled(reads);

  expect(refusedCount).toBeLessThan((readCount * maxAttempts) / 3);
});

test('the abort signal ends a read that waits behind rate-limited requests', async () => {
  const reader = fixture.createReader({
    rpcClients: createRpcClients(
      { base: [fixture.proxy.url] },
      { firstBackoffMs: 10 * MINUTE_MS },
    ),
  });
  await reader.readPoolTicks('base', []);
  const blockingController = new AbortController();
  const waitingController = new AbortController();
  const blockingReads = range(4).map(() =>
    reader.readPoolTicks('base', [], blockingController),
  );
  await waitForRefusals(8);
  const waitingRead = reader.readPoolTicks('base', [], waitingController);
  await waitForRefusals(1);
  // A later round trip gives the refusal time to arrive.
  await fixture.chain.client.getBlockNumber();

  waitingController.abort();

  await expect(waitingRead).rejects.toMatchObject({ name: 'AbortError' });
  blockingController.abort();
  await Promise.allSettled(blockingReads);
});
