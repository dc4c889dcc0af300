import fc from 'fast-check';
import { getAddress, toHex } from 'viem';
import { getWalletName, shortenAddress, toChecksumAddress } from './addresses';

const ADDRESS = '0x71c7656ec7ab88b098defb751b7401b5f6d8976f';

test('the checksum matches viem for any address', () => {
  const addressArbitrary = fc
    .uint8Array({ minLength: 20, maxLength: 20 })
    .map(bytes => toHex(bytes));
  fc.assert(
    fc.property(addressArbitrary, address => {
      expect(toChecksumAddress(address)).toBe(getAddress(address));
    }),
    { seed: 1 },
  );
});

test('a shortened address keeps its checksum case', () => {
  expect(shortenAddress(ADDRESS)).toBe('0x71C7…976F');
});

test.each([
  ['Main', 'Main'],
  [null, '0x71C7…976F'],
  ['', '0x71C7…976F'],
])('a wallet labeled %p is named %p', (label, expectedName) => {
  expect(getWalletName({ label, address: ADDRESS })).toBe(expectedName);
});
