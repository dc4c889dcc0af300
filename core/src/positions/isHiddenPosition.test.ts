import { buildPosition } from '../../../test/fixtures';
import { isHiddenPosition } from './isHiddenPosition';

const token0Address = '0x1111111111111111111111111111111111111111';
const token1Address = '0x9999999999999999999999999999999999999999';

test('two unlisted tokens with a web address symbol are hidden', () => {
  const position = buildPosition({
    token0Address,
    token1Address,
    token1Symbol: 'claim.example',
  });
  expect(isHiddenPosition(position)).toBe(true);
});

test('a web address symbol paired with a listed token is visible', () => {
  const position = buildPosition({
    token1Address,
    token1Symbol: 'shop.example',
  });
  expect(isHiddenPosition(position)).toBe(false);
});

test('two unlisted tokens with ordinary symbols are visible', () => {
  const position = buildPosition({ token0Address, token1Address });
  expect(isHiddenPosition(position)).toBe(false);
});
