import { BASE_WETH_USDC_POOL, buildPool } from '../../../test/fixtures';
import { getPoolExplorerUrl } from './getPoolExplorerUrl';

describe('getPoolExplorerUrl', () => {
  it('links to the pool contract', () => {
    expect(getPoolExplorerUrl(buildPool({ dex: 'pancakeswap' }))).toBe(
      `https://basescan.org/address/${BASE_WETH_USDC_POOL}`,
    );
  });

  it('links a pool id to its pool manager', () => {
    const pool = buildPool({
      dex: 'uniswap_v4',
      address: `0x${'ab'.repeat(32)}`,
    });
    expect(getPoolExplorerUrl(pool)).toBe(
      'https://basescan.org/address/0x498581ff718922c3f8e6a244956af099b2652b2b',
    );
  });
});
