import {
  advanceCheckpoint,
  DAY_MS,
  getPositionPerformance,
} from '@rangebell/core';
import {
  deriveAddress,
  startLocalChain,
  type LocalChain,
} from '../../../dev/chains';
import { readLocalPosition } from '../support/readLocalWallet';

const PROTOCOLS = ['slipstream', 'aero', 'pancakeswap_v3'] as const;
const DAY_COUNT = 3;

let chain: LocalChain;

beforeAll(async () => {
  chain = await startLocalChain('base', { protocols: [...PROTOCOLS] });
  await chain.freezeClock();
});

afterAll(() => chain.stop());

test.each(PROTOCOLS)(
  '%s reward APR counts rewards that were claimed between two readings',
  async protocol => {
    const tokens = [chain.getToken('WETH'), chain.getToken('cbETH')] as const;
    const pool = await chain.createPool({ protocol, tokens });
    const position = await chain.mintPosition(pool, {
      owner: deriveAddress(protocol),
      tickLower: -1000,
      tickUpper: 1000,
      liquidity: 10n ** 18n,
    });
    await chain.stakePosition(position);
    const firstReading = await readLocalPosition(chain, position);
    let claimedAmount = 0;
    for (let day = 1; day <= DAY_COUNT; day++) {
      await chain.advanceTime(DAY_MS);
      claimedAmount += Number(
        (await chain.simulateWithdrawal(position)).reward,
      );
      await chain.claimReward(position);
    }

    const checkpoint = advanceCheckpoint(
      advanceCheckpoint(null, firstReading, { time: 0, unwatchedMs: 0 }),
      await readLocalPosition(chain, position),
      { time: DAY_COUNT * DAY_MS, unwatchedMs: 0 },
    );
    const { rewardApr } = getPositionPerformance(
      checkpoint,
      pool,
      (_, rawAmount) => Number(rawAmount),
    );

    const principal = Number(firstReading.amount0 + firstReading.amount1);
    const expectedApr = (claimedAmount / principal) * (365 / DAY_COUNT);
    expect(Number(rewardApr) / expectedApr).toBeCloseTo(1, 9);
  },
);
