import { buildPosition, buildWallet, NOW } from '../../../test/fixtures';
import type { AlertKind, Position } from '../documents';
import { HOUR_MS } from '../durations';
import { buildAlert } from './buildAlert';

const UNLISTED_TOKEN = '0x1111111111111111111111111111111111111111';

function buildPositionAlert(
  kind: AlertKind,
  overrides: Partial<Position>,
  wallet = buildWallet(),
) {
  return buildAlert(
    'alert-1',
    kind,
    {
      position: buildPosition(overrides),
      wallet,
    },
    NOW,
  );
}

test('an exit names the pair, side, range, exchange, network and wallet', () => {
  expect(
    buildPositionAlert('out_of_range', { currentTick: -195890 }),
  ).toMatchObject({
    title: 'WETH/USDC is out of range',
    body: '3,112 is above your 2,505–2,999 range. Uniswap v3 on Base, wallet Main.',
  });
});

test('a return quotes the price inside the range', () => {
  expect(buildPositionAlert('back_in_range', {})).toMatchObject({
    title: 'WETH/USDC is back in range',
    body: expect.stringContaining('2,741 is inside your 2,505–2,999 range.'),
  });
});

test('a warning names the nearer edge', () => {
  expect(
    buildPositionAlert('near_edge', { currentTick: -198000 }),
  ).toMatchObject({
    title: 'WETH/USDC is near the edge',
    body: expect.stringContaining(
      '2,520 is near the bottom of your 2,505–2,999 range.',
    ),
  });
});

test('reaching tickUpper of an inverted pair is an exit on the low side', () => {
  const { body } = buildPositionAlert('out_of_range', {
    network: 'ethereum',
    token0Address: '0xa0b86991c6218b36c1d19d4a2e9eb0ce3606eb48',
    token0Symbol: 'USDC',
    token0Decimals: 6,
    token1Address: '0xc02aaa39b223fe8d0a0e5c4f27ead9083c756cc2',
    token1Symbol: 'WETH',
    token1Decimals: 18,
    tickLower: 193380,
    tickUpper: 198060,
    currentTick: 198060,
  });

  expect(body).toContain('2,505 is just below your 2,505–4,000 range.');
});

test('the price of a drained pool is left out', () => {
  const { body } = buildPositionAlert('out_of_range', {
    currentTick: 887271,
    priceReliable: false,
  });

  expect(body).toContain('The price is above your 2,505–2,999 range.');
});

test('a price that was read an hour ago is left out', () => {
  const { body } = buildPositionAlert('back_in_range', {
    updatedAt: NOW - HOUR_MS,
  });

  expect(body).toContain('The price is inside your 2,505–2,999 range.');
});

test('unknown decimals leave out every price', () => {
  const { body } = buildPositionAlert('out_of_range', {
    currentTick: 0,
    token0Address: UNLISTED_TOKEN,
    token0Decimals: null,
  });

  expect(body).toContain('The price is above your range.');
});

test('a symbol that is a web address is replaced by the token address', () => {
  const { title } = buildPositionAlert('out_of_range', {
    token0Address: UNLISTED_TOKEN,
    token0Symbol: 'shop.example',
  });

  expect(title).toBe('0x1111…1111/USDC is out of range');
});

test('a wallet without a label is named by its address', () => {
  const { body } = buildPositionAlert(
    'back_in_range',
    {},
    buildWallet({ label: null }),
  );

  expect(body).toMatch(/wallet 0x0000…00ab\.$/i);
});
