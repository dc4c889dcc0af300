import {
  DEFAULT_POOL_FILTER,
  filterPools,
  toChecksumAddress,
  type Pool,
} from '@rangebell/core';
import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { range } from 'es-toolkit';
import { Linking } from 'react-native';
import {
  BASE_USDC,
  BASE_WETH_USDC_POOL,
  buildPool,
  buildPosition,
  WALLET_ADDRESS,
} from '../../../../test/fixtures';
import { buildAddress } from '../../../../test/fixtures/poolSnapshot';
import { pressButton } from '../../../../test/mobile/interactions';
import { renderWithApp } from '../../../../test/mobile/renderWithApp';
import * as functionsApi from '../../api/callFunction';
import * as poolsApi from '../../api/pools';
import { getFirstPoolPageKey } from '../../hooks/discover/useFirstPoolPage';
import DiscoverScreen from './DiscoverScreen';

const wethPool = buildPool();
const memePool = buildPool({
  address: buildAddress(1),
  dex: 'uniswap_v4',
  token0Address: buildAddress(2),
  token0Symbol: 'MEME',
});

const fetchPoolPage = jest.spyOn(poolsApi, 'fetchPoolPage');
const callFunction = jest
  .spyOn(functionsApi, 'callFunction')
  .mockResolvedValue(null);

function renderDiscover(
  pools: Pool[],
  options?: Parameters<typeof renderWithApp>[1],
) {
  fetchPoolPage.mockImplementation(async (_session, filter) =>
    filterPools(pools, filter),
  );
  return renderWithApp(DiscoverScreen, options);
}

async function typeSearch(...texts: string[]) {
  for (const text of texts) {
    await fireEventAsync.changeText(screen.getByRole('searchbox'), text);
  }
  await act(() => jest.advanceTimersByTimeAsync(2000));
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
});
afterEach(() => jest.useRealTimers());

describe('the pool list', () => {
  it('reads a row to VoiceOver with all its figures', async () => {
    await renderDiscover([wethPool]);

    expect(await screen.findByTestId('pool-row')).toHaveAccessibleName(
      'WETH/USDC 0.05%, Uniswap v3 on Base, TVL $1.0M, 24h volume $1.0M, fee APR 18.3%',
    );
  });

  it.each<[string, Partial<Pool>]>([
    ['—', { feeApr: null }],
    ['0%', { feeApr: 0 }],
    ['Dynamic', { dynamicFee: true }],
    ['0.0025%', { feePips: 25 }],
    ['Unverified', { token1Address: buildAddress(1) }],
  ])('shows "%s" for %j', async (text, overrides) => {
    await renderDiscover([buildPool(overrides)]);

    expect(await screen.findByText(text)).toBeVisible();
  });

  it('offers small pools when nothing else matches', async () => {
    await renderDiscover([buildPool({ tvlUsd: 9999 })]);

    await pressButton('Show pools under $10,000');

    expect(await screen.findByText('WETH/USDC')).toBeVisible();
  });

  it('says when an exchange is not on the chosen network', async () => {
    await renderDiscover([wethPool]);

    await fireEventAsync.press(screen.getByRole('radio', { name: 'Polygon' }));
    await fireEventAsync.press(
      screen.getByRole('radio', { name: 'Aerodrome' }),
    );

    expect(await screen.findByText("Aerodrome isn't on Polygon")).toBeVisible();
  });

  it('requests the pools after the last row at the end of a full page', async () => {
    const pools = range(poolsApi.POOL_PAGE_SIZE).map(index =>
      buildPool({ address: buildAddress(index) }),
    );
    await renderDiscover(pools);
    const [row] = await screen.findAllByTestId('pool-row');

    await fireEventAsync(row, 'endReached');

    expect(fetchPoolPage).toHaveBeenLastCalledWith(
      expect.anything(),
      DEFAULT_POOL_FILTER,
      pools.at(-1),
    );
  });

  it('recovers from an error through the retry card', async () => {
    fetchPoolPage.mockRejectedValueOnce(new Error('unavailable'));
    await renderDiscover([wethPool]);

    await pressButton('Retry');

    expect(await screen.findByText('WETH/USDC')).toBeVisible();
  });
});

describe('offline', () => {
  beforeEach(() =>
    renderDiscover([], {
      isOnline: false,
      queries: [
        [getFirstPoolPageKey(DEFAULT_POOL_FILTER), [wethPool, memePool]],
      ],
    }),
  );

  it('shows the cached pools under a notice', () => {
    expect(screen.getByText(/You're offline/)).toBeVisible();
    expect(screen.getAllByTestId('pool-row')).toHaveLength(2);
  });

  it('searches the cached pools', async () => {
    await typeSearch('meme');

    expect(screen.getByTestId('pool-row')).toHaveTextContent(/MEME\/USDC/);
  });
});

describe('search logging', () => {
  beforeEach(() => renderDiscover([wethPool]));

  it('logs a term once typing stops', async () => {
    await typeSearch('e', 'et', 'eth');

    expect(callFunction.mock.calls).toEqual([
      [expect.anything(), 'logSearchTerm', { term: 'eth' }],
    ]);
  });

  it('never logs an address', async () => {
    await typeSearch(WALLET_ADDRESS);

    expect(callFunction).not.toHaveBeenCalled();
  });
});

describe('the pool detail sheet', () => {
  const position = buildPosition();

  async function openSheet() {
    const positions = [
      position,
      buildPosition({ positionKey: '2', network: 'optimism' }),
    ];
    const app = await renderDiscover([wethPool], { positions });
    await pressButton(/^WETH\/USDC 0.05%/);
    return app;
  }

  it('copies a token address', async () => {
    const { device } = await openSheet();

    await pressButton(/0x8335…2913/);

    expect(device.clipboard.setText).toHaveBeenCalledWith(
      toChecksumAddress(BASE_USDC),
    );
  });

  it('opens the pool on the explorer', async () => {
    await openSheet();

    await pressButton('View on explorer');

    expect(Linking.openURL).toHaveBeenCalledWith(
      `https://basescan.org/address/${BASE_WETH_USDC_POOL}`,
    );
  });

  it("opens the user's position in that pool", async () => {
    const { navigationRef } = await openSheet();

    await fireEventAsync.press(await screen.findByTestId('position-row'));

    expect(navigationRef.getCurrentRoute()).toMatchObject({
      name: 'PositionDetail',
      params: { positionId: position.id },
    });
  });
});
