import {
  DEX_IDS,
  isHiddenPosition,
  isUnverifiedToken,
  MINUTE_MS,
  NETWORK_IDS,
  POSITION_STATUSES,
  toPositionFields,
  type Address,
} from '@rangebell/core';
import { invariant } from 'es-toolkit';
import {
  DEMO_POOLS,
  DEMO_WALLETS,
  startDemoChain,
  STARTER_WALLET,
  type LocalChain,
} from '../../../dev/chains';
import { readLocalWallet } from '../support/readLocalWallet';

const FREE_PORT = 0;

let chains: LocalChain[];
let positions: Awaited<ReturnType<typeof readPositions>>;

async function readPositions(chain: LocalChain, owner: Address) {
  const wallet = await readLocalWallet(chain, owner);
  return wallet.positions.map(reading => ({
    ...toPositionFields(chain.network, reading),
    tokens: [reading.token0, reading.token1],
    owner,
  }));
}

beforeAll(async () => {
  chains = await Promise.all(
    NETWORK_IDS.map(network => startDemoChain(network, FREE_PORT)),
  );
  const scans = chains.flatMap(chain =>
    DEMO_WALLETS.map(({ address }) => readPositions(chain, address)),
  );
  positions = (await Promise.all(scans)).flat();
}, 3 * MINUTE_MS);

afterAll(() => Promise.all(chains.map(chain => chain.stop())));

test.each([
  ['network', NETWORK_IDS],
  ['dex', DEX_IDS],
  ['status', POSITION_STATUSES],
  ['staked', [true, false]],
  ['dynamicFee', [true, false]],
] as const)('the demo wallets cover every value of %s', (field, values) => {
  expect(new Set(positions.map(position => position[field]))).toEqual(
    new Set<unknown>(values),
  );
});

test('the first demo wallet holds an in-range WETH/USDC position on Base', () => {
  expect(positions).toContainEqual(
    expect.objectContaining({
      owner: STARTER_WALLET.address,
      network: 'base',
      dex: 'uniswap_v3',
      token0Symbol: 'WETH',
      token1Symbol: 'USDC',
      status: 'in_range',
    }),
  );
});

test('one closed position still has tokens to collect', () => {
  const owed = positions.filter(
    ({ status, feesUncollected1 }) =>
      status === 'closed' && feesUncollected1 !== '0',
  );

  expect(owed).toHaveLength(1);
});

test('one position has an unverified token', () => {
  const unverified = positions.filter(({ network, tokens }) =>
    tokens.some(token => isUnverifiedToken(network, token)),
  );

  expect(unverified).toHaveLength(1);
});

test('one position is hidden as spam', () => {
  expect(positions.filter(isHiddenPosition)).toHaveLength(1);
});

test.each(DEMO_POOLS)(
  'the dev panel can move $label across its position',
  async demoPool => {
    const { network, pool, aboveRangeTick, belowRangeTick, inRangeTick } =
      demoPool;
    const chain = chains.find(candidate => candidate.network === network);
    const wallet = DEMO_WALLETS.find(
      ({ label }) => label === demoPool.walletLabel,
    );
    invariant(
      chain && wallet,
      `${demoPool.id} names an unknown network or wallet`,
    );

    const statuses = [];
    for (const tick of [aboveRangeTick, belowRangeTick, inRangeTick]) {
      await chain.swapToTick(pool, tick);
      const current = await readPositions(chain, wallet.address);
      statuses.push(
        current.find(({ poolAddress }) => poolAddress === pool.poolAddress)
          ?.status,
      );
    }

    expect(statuses).toEqual(['out_of_range', 'out_of_range', 'in_range']);
  },
);
