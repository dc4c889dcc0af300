import { USDC_TOKEN, WETH_TOKEN } from '../../../test/fixtures/poolSnapshot';
import { getUsdValue } from './tokenPrices';

const prices = new Map([[WETH_TOKEN.address, 2500]]);

describe('getUsdValue', () => {
  it('scales a raw amount by the decimals', () => {
    expect(getUsdValue(prices, WETH_TOKEN, 2n * 10n ** 18n)).toBe(5000);
  });

  it('is unknown for an unpriced token', () => {
    expect(getUsdValue(prices, USDC_TOKEN, 1n)).toBeNull();
  });

  it('is unknown without decimals', () => {
    expect(
      getUsdValue(prices, { ...WETH_TOKEN, decimals: null }, 1n),
    ).toBeNull();
  });
});
