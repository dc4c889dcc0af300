import { buildPosition, buildWallet } from '../../../test/fixtures';
import { searchPositions } from './searchPositions';

const COLD_ADDRESS = '0x71c7656ec7ada8b098defb751b7401b5f6d8976f';
const wallets = [
  buildWallet(),
  buildWallet({ address: COLD_ADDRESS, label: 'Холодный' }),
];
const wethPosition = buildPosition();
const cakePosition = buildPosition({
  network: 'bnb',
  dex: 'pancakeswap',
  token0Symbol: 'CAKE',
  token1Symbol: 'USDT',
  positionKey: '1842077',
  walletId: COLD_ADDRESS,
});
const positions = [wethPosition, cakePosition];

test.each([
  'usdt',
  'USDT/cake',
  'bnb chain',
  'pancake',
  'холод',
  '0x71C7',
  '976f',
  '0x71C7…976F',
  '#1842077',
])('%p finds only the matching position', query => {
  expect(searchPositions(positions, query, wallets)).toEqual([cakePosition]);
});

test('every term must match the same position', () => {
  expect(searchPositions(positions, 'weth bnb', wallets)).toEqual([]);
});

test('a hex-like symbol does not match the middle of an address', () => {
  expect(searchPositions(positions, 'ada', wallets)).toEqual([]);
});

test('a blank query keeps every position', () => {
  expect(searchPositions(positions, '  ', wallets)).toEqual(positions);
});
