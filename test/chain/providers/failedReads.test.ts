import {
  MAX_POSITIONS_PER_WALLET,
  TooManyPositionsError,
  type KnownPosition,
} from '@rangebell/core';
import { concatHex, numberToHex } from 'viem';
import { deriveAddress, type LocalPosition } from '../../../dev/chains';
import { buildPositionReading } from '../../fixtures';
import {
  startReaderFixture,
  toRef,
  type ReaderFixture,
  type TestWallet,
} from '../support/readerFixture';

/** The INVALID opcode, which consumes all the gas of a call. */
const OUT_OF_GAS_CODE = '0xfe';

let fixture: ReaderFixture;
let wallet: TestWallet;
let first: LocalPosition;
let second: LocalPosition;
let knownPositions: KnownPosition[];
let restoreChain: () => Promise<void>;

beforeAll(async () => {
  fixture = await startReaderFixture(['uniswap_v3']);
  wallet = fixture.createWallet();
  first = await wallet.mintPosition(await fixture.createPool('uniswap_v3'));
  second = await wallet.mintPosition(
    await fixture.createPool('uniswap_v3', { feePips: 3000 }),
  );
  knownPositions = (await wallet.read()).positions;
  restoreChain = await fixture.chain.takeSnapshot();
});
afterAll(() => fixture.stop());

afterEach(async () => {
  fixture.resetProxy();
  await restoreChain();
});

test.each([
  ['a rate limit', { error: { code: 429, message: 'Too many requests' } }],
  ['an internal error', { error: { code: -32603, message: 'Internal error' } }],
  ['an empty result', { result: '0x' }],
  ['a truncated result', { result: '0x0001' }],
])(
  '%s on every eth_call fails the read instead of dropping positions',
  async (_, answer) => {
    fixture.proxy.setOptions({
      interceptCall: ({ method }) =>
        method === 'eth_call' ? answer : undefined,
    });

    await expect(wallet.read(knownPositions)).rejects.toMatchObject({
      name: 'RpcError',
    });
  },
);

test('a pool that does not answer makes only its own position unreadable', async () => {
  await fixture.chain.client.setCode({
    address: second.pool.poolAddress,
    bytecode: OUT_OF_GAS_CODE,
  });

  expect(await wallet.read(knownPositions)).toMatchObject({
    positions: [toRef(first)],
    unreadable: [toRef(second)],
    unlistedCount: 0,
  });
});

test('a pool that does not answer has no tick', async () => {
  await fixture.chain.client.setCode({
    address: second.pool.poolAddress,
    bytecode: OUT_OF_GAS_CODE,
  });

  const { tickByPoolAddress } = await fixture
    .createReader()
    .readPoolTicks('base', [second.pool, first.pool]);

  expect(tickByPoolAddress).toEqual(new Map([[first.pool.poolAddress, 0]]));
});

describe('a manager that runs out of gas', () => {
  beforeEach(() =>
    fixture.chain.client.setCode({
      address: first.managerAddress,
      bytecode: OUT_OF_GAS_CODE,
    }),
  );

  test('does not read as a burn', async () => {
    expect(await wallet.read(knownPositions)).toMatchObject({
      unreadable: [first, second].map(toRef),
      burned: [],
      transferred: [],
    });
  });

  test('does not read as an empty wallet', async () => {
    expect((await wallet.read()).unlistedCount).toBeGreaterThan(0);
  });

  test('makes the wallet unreadable in a check', async () => {
    const check = await wallet.check(knownPositions);

    expect(check.unreadableOwners).toEqual(new Set([wallet.owner]));
    expect(check.changedOwners.size).toBe(0);
  });
});

describe('a known position of a deployment that has left the table', () => {
  const ref = {
    managerAddress: deriveAddress('retired manager'),
    positionKey: '1',
  };

  function addRetiredPosition(): KnownPosition[] {
    return [...knownPositions, buildPositionReading(ref)];
  }

  test('is unreadable and keeps the others', async () => {
    expect(await wallet.read(addRetiredPosition())).toMatchObject({
      positions: knownPositions,
      unreadable: [ref],
    });
  });

  test('makes only its wallet unreadable in a check', async () => {
    const { unreadableOwners } = await wallet.check(addRetiredPosition());

    expect(unreadableOwners).toEqual(new Set([wallet.owner]));
  });
});

test('a node without any manager does not read as an empty wallet', async () => {
  await fixture.chain.client.setCode({
    address: first.managerAddress,
    bytecode: '0x',
  });

  await expect(wallet.read()).rejects.toThrow('No position manager');
});

test('a balance past the position limit stops the scan before any listing', async () => {
  const balance = numberToHex(MAX_POSITIONS_PER_WALLET + 1, { size: 2 });
  // PUSH2 balance, then return it as one word.
  const bytecode = concatHex(['0x61', balance, '0x5f5260205ff3']);
  await fixture.chain.client.setCode({
    address: first.managerAddress,
    bytecode,
  });

  await expect(wallet.read()).rejects.toThrow(TooManyPositionsError);
  expect(fixture.proxy.stats.callCountByMethod.eth_call).toBe(1);
});

test('a read restarts at a new head when the node prunes its block', async () => {
  const { stats } = fixture.proxy;
  fixture.proxy.setOptions({
    interceptCall: ({ method }) =>
      method === 'eth_call' &&
      stats.callCountByMethod.eth_getBlockByNumber === 1
        ? { error: { code: -32000, message: 'missing trie node' } }
        : undefined,
  });

  expect((await wallet.read(knownPositions)).positions).toEqual(knownPositions);
  expect(stats.callCountByMethod.eth_getBlockByNumber).toBe(2);
});
