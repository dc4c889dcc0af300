import { buildPool } from '../../../test/fixtures';
import { NETWORKS, type NetworkId } from '../networks';
import { getPairName, getSafePairName, hasUnverifiedToken } from './tokenPair';

const UNLISTED_ADDRESS = '0x9999999999999999999999999999999999999999';

function buildListedPool(network: NetworkId, symbol0: string, symbol1: string) {
  const findAddress = (symbol: string) =>
    NETWORKS[network].tokens.find(token => token.symbol === symbol)?.address;
  return buildPool({
    network,
    token0Address: findAddress(symbol0),
    token0Symbol: symbol0,
    token1Address: findAddress(symbol1),
    token1Symbol: symbol1,
  });
}

test.each<[NetworkId, string, string]>([
  ['ethereum', 'WETH', 'USDC'],
  ['ethereum', 'WBTC', 'USDC'],
  ['ethereum', 'WETH', 'WBTC'],
  ['ethereum', 'USDC', 'USDT'],
  ['arbitrum', 'ARB', 'WETH'],
  ['bnb', 'CAKE', 'WBNB'],
])(
  'on %s, %s is quoted in %s in either token order',
  (network, base, quote) => {
    const pairNames = [
      getPairName(buildListedPool(network, base, quote)),
      getPairName(buildListedPool(network, quote, base)),
    ];
    expect(pairNames).toEqual([`${base}/${quote}`, `${base}/${quote}`]);
  },
);

test('a look-alike stablecoin is not used as the quote', () => {
  const pool = buildPool({ token1Address: UNLISTED_ADDRESS });
  expect(getPairName(pool)).toBe('USDC/WETH');
});

test('a pool with a look-alike of a listed token is unverified', () => {
  const pool = buildPool({ token1Address: UNLISTED_ADDRESS });
  expect(hasUnverifiedToken(pool)).toBe(true);
});

test('a pool of listed tokens is not unverified', () => {
  expect(hasUnverifiedToken(buildPool())).toBe(false);
});

describe('a web address as a symbol', () => {
  const pool = buildPool({
    token1Address: UNLISTED_ADDRESS,
    token1Symbol: 'shop.example',
  });

  test('stays in the pair name', () => {
    expect(getPairName(pool)).toBe('shop.example/WETH');
  });

  test('is replaced by the token address in the safe pair name', () => {
    expect(getSafePairName(pool)).toBe('0x9999…9999/WETH');
  });
});
