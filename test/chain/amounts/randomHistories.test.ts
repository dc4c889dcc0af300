import { MINUTE_MS, NETWORKS, type Address } from '@rangebell/core';
import fc from 'fast-check';
import {
  deriveAddress,
  startLocalChain,
  type LocalChain,
  type LocalPool,
  type LocalPosition,
} from '../../../dev/chains';
import { findReading, readLocalWallet } from '../support/readLocalWallet';
import { toWithdrawal } from './toWithdrawal';

const SEED = 20_270_109;
const POOLS_PER_DEPLOYMENT = 2;
const POSITIONS_PER_POOL = 6;
const STAKING_PROTOCOLS = ['aero', 'slipstream', 'pancakeswap_v3'];

/** Offsets and widths count tick spacings from the pool's initial tick. */
const positionArbitrary = fc.record({
  lowerOffset: fc.integer({ min: -40, max: 10 }),
  width: fc.integer({ min: 1, max: 60 }),
  liquidity: fc
    .tuple(fc.bigInt(1n, 999_999n), fc.bigInt(9n, 18n))
    .map(([digits, exponent]) => digits * 10n ** exponent),
  action: fc.constantFrom('hold', 'collect', 'increase', 'decrease', 'close'),
  swapOffsets: fc.tuple(
    fc.integer({ min: -45, max: 45 }),
    fc.integer({ min: -45, max: 45 }),
  ),
});

const historyArbitrary = fc.record({
  initialTick: fc.integer({ min: -1200, max: 1200 }).map(step => step * 200),
  feePips: fc.constantFrom(100, 500, 10_000),
  positions: fc.array(positionArbitrary, {
    minLength: POSITIONS_PER_POOL,
    maxLength: POSITIONS_PER_POOL,
  }),
});

type History =
  typeof historyArbitrary extends fc.Arbitrary<infer Value> ? Value : never;
type PositionHistory = History['positions'][number];

let chain: LocalChain;

beforeAll(async () => {
  chain = await startLocalChain('base');
  // pendingCake omits the time since a pool's last swap, which a withdrawal pays.
  await chain.freezeClock();
});

afterAll(() => chain.stop());

function applyAction(
  position: LocalPosition,
  { action, liquidity }: PositionHistory,
) {
  const actions = {
    hold: async () => {},
    collect: () => chain.collectFees(position),
    increase: () => chain.increaseLiquidity(position, liquidity),
    decrease: () => chain.decreaseLiquidity(position, liquidity / 3n),
    close: () => chain.decreaseLiquidity(position),
  };
  return actions[action]();
}

/** Mints every position and then modifies it, with a swap after each step. */
async function playHistory(pool: LocalPool, owner: Address, history: History) {
  const getTick = (offset: number) =>
    history.initialTick + offset * pool.tickSpacing;
  const minted: [LocalPosition, PositionHistory][] = [];
  for (const steps of history.positions) {
    const position = await chain.mintPosition(pool, {
      owner,
      tickLower: getTick(steps.lowerOffset),
      tickUpper: getTick(steps.lowerOffset + steps.width),
      liquidity: steps.liquidity,
    });
    minted.push([position, steps]);
    await chain.swapToTick(pool, getTick(steps.swapOffsets[0]));
  }
  for (const [index, [position, steps]] of minted.entries()) {
    await applyAction(position, steps);
    const canStake =
      STAKING_PROTOCOLS.includes(pool.protocol) && steps.action !== 'close';
    if (canStake && index % 2 === 0) {
      await chain.stakePosition(position);
      await chain.swapToTick(pool, position.tickLower);
      await chain.advanceTime(MINUTE_MS);
    }
    await chain.swapToTick(pool, getTick(steps.swapOffsets[1]));
  }
  return minted.map(([position]) => position);
}

const scenarios = NETWORKS.base.deployments.flatMap((deployment, index) =>
  fc
    .sample(fc.noBias(historyArbitrary), {
      seed: SEED + index,
      numRuns: POOLS_PER_DEPLOYMENT,
    })
    .map(history => ({ deployment, history })),
);

test.each(scenarios)(
  '$deployment.protocol figures equal a simulated withdrawal after random history $#',
  async ({ deployment, history }) => {
    const pool = await chain.createPool({
      protocol: deployment.protocol,
      managerAddress: deployment.positionManager,
      tokens: [
        chain.getToken('WETH'),
        await chain.deployToken({ symbol: 'RANDOM' }),
      ],
      feePips: history.feePips,
      tick: history.initialTick,
    });
    const owner = deriveAddress(pool.poolAddress);
    const positions = await playHistory(pool, owner, history);

    const wallet = await readLocalWallet(chain, owner);

    expect(
      positions.map(position => toWithdrawal(findReading(wallet, position))),
    ).toEqual(
      await Promise.all(
        positions.map(position => chain.simulateWithdrawal(position)),
      ),
    );
  },
);
