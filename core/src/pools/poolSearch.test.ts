import { BASE_USDC, buildPool, WALLET_ADDRESS } from '../../../test/fixtures';
import {
  getPoolSearchKeys,
  toLoggableSearchTerm,
  toPoolSearchKey,
} from './poolSearch';

const PRIVATE_KEY = 'ab12'.repeat(16);
const SEED_PHRASE = 'test '.repeat(11) + 'junk';

describe('pool search', () => {
  const keys = getPoolSearchKeys(buildPool());

  it.each(['eth', 'ETH/usdc', 'usdc weth', 'we', ' weth - us', BASE_USDC])(
    'finds WETH/USDC by "%s"',
    text => {
      expect(keys).toContain(toPoolSearchKey(text));
    },
  );

  it.each(['btc', 'usdt', 'eth dai', 'weth eth'])(
    'does not find WETH/USDC by "%s"',
    text => {
      expect(keys).not.toContain(toPoolSearchKey(text));
    },
  );

  it.each([
    ['cbBTC', 'btc'],
    ['USDC.e', 'usdc.e'],
    ['PT-sUSDe', 'pt-susde/usdc'],
    ['SUPERLONGSYMBOL', 'superlongsymbol/usdc'],
    ['币安人生', '币安'],
  ])('finds %s by "%s"', (token0Symbol, text) => {
    expect(getPoolSearchKeys(buildPool({ token0Symbol }))).toContain(
      toPoolSearchKey(text),
    );
  });

  it('keeps the longest symbols within 40,000 index entries', () => {
    // In lower case, İ becomes two characters.
    const pool = buildPool({
      token0Symbol: `AETH${'İ'.repeat(16)}`,
      token1Symbol: `CBTC${'İ'.repeat(16)}`,
    });
    expect(getPoolSearchKeys(pool).length * 13).toBeLessThan(40_000);
  });

  it('has an empty key for blank text', () => {
    expect(toPoolSearchKey(' / ')).toBe('');
  });

  it.each([PRIVATE_KEY, SEED_PHRASE])(
    'keeps the secret "%s" out of the key',
    text => {
      expect(toPoolSearchKey(text)).toBe('/');
    },
  );
});

describe('toLoggableSearchTerm', () => {
  it('normalizes a pair', () => {
    expect(toLoggableSearchTerm(' ETH/USDC.e ')).toBe('eth usdc.e');
  });

  it.each([
    '',
    WALLET_ADDRESS,
    '0x71C7',
    '71c7656e',
    'base:0x71',
    'alice.eth',
    PRIVATE_KEY,
    SEED_PHRASE,
  ])('refuses "%s"', text => {
    expect(toLoggableSearchTerm(text)).toBeNull();
  });
});
