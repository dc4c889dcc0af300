import { HOUR_MS, type Protocol } from '@rangebell/core';
import {
  deriveAddress,
  startLocalChain,
  type LocalChain,
  type LocalPosition,
} from '../../../dev/chains';
import { readLocalPosition } from '../support/readLocalWallet';
import { toWithdrawal } from './toWithdrawal';

let chain: LocalChain;
let restoreSnapshot: () => Promise<void>;

beforeAll(async () => {
  chain = await startLocalChain('base', {
    protocols: ['aero', 'slipstream', 'pancakeswap_v3'],
  });
  await chain.freezeClock();
  restoreSnapshot = await chain.takeSnapshot();
});

afterEach(() => restoreSnapshot());

afterAll(() => chain.stop());

async function tradeAfterAnHour({ pool }: LocalPosition) {
  await chain.advanceTime(HOUR_MS);
  await chain.swapExactInput(pool, {
    tokenIn: pool.token1,
    amountIn: 10n ** 15n,
  });
}

async function createStakedPosition(protocol: Protocol) {
  const pool = await chain.createPool({
    protocol,
    tokens: [chain.getToken('WETH'), chain.getToken('cbETH')],
  });
  const position = await chain.mintPosition(pool, {
    owner: deriveAddress('staker'),
    tickLower: -1000,
    tickUpper: 1000,
    liquidity: 10n ** 18n,
  });
  await chain.stakePosition(position);
  await tradeAfterAnHour(position);
  return position;
}

test('a position staked in MasterChef earns both swap fees and CAKE', async () => {
  const position = await createStakedPosition('pancakeswap_v3');

  const reading = await readLocalPosition(chain, position);

  expect(reading.feesUncollected1).toBeGreaterThan(0n);
  expect(reading.reward?.amount).toBeGreaterThan(0n);
  expect(reading.reward?.token.symbol).toBe('CAKE');
  expect(toWithdrawal(reading)).toEqual(
    await chain.simulateWithdrawal(position),
  );
});

describe.each(['slipstream', 'aero'] as const)('a %s gauge', protocol => {
  test('pays AERO and no swap fees', async () => {
    const position = await createStakedPosition(protocol);

    const reading = await readLocalPosition(chain, position);

    expect(reading.feesUncollected1).toBe(0n);
    expect(reading.reward?.amount).toBeGreaterThan(0n);
    expect(reading.reward?.token.symbol).toBe('AERO');
    expect(toWithdrawal(reading)).toEqual(
      await chain.simulateWithdrawal(position),
    );
  });

  test('reports what unstaking pays when part of the reward was deferred', async () => {
    const position = await createStakedPosition(protocol);
    await chain.deferGaugeReward(position);
    await tradeAfterAnHour(position);

    const reading = await readLocalPosition(chain, position);

    expect(toWithdrawal(reading)).toEqual(
      await chain.simulateWithdrawal(position),
    );
  });

  test('leaves no fees from the staked period after unstaking', async () => {
    const position = await createStakedPosition(protocol);
    await chain.unstakePosition(position);

    const reading = await readLocalPosition(chain, position);

    expect(reading).toMatchObject({ feesUncollected1: 0n, reward: null });
  });
});
