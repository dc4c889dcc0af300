import type { Address } from '../networks';
import { planWalletImport } from './planWalletImport';
import { parseWalletList } from './walletList';

const ADDRESS = '0x00000000000000000000000000000000000000ab';
const ADDRESSES_BY_ENS_NAME = new Map<string, Address | null>([
  ['alice.eth', ADDRESS],
  ['unset.eth', null],
]);

function planImport(lines: string[], existingAddresses: Address[] = []) {
  return planWalletImport(
    parseWalletList(lines.join('\n')),
    existingAddresses,
    ADDRESSES_BY_ENS_NAME,
  );
}

test('adds only the first of several forms of one address', () => {
  const results = planImport([
    `base:${ADDRESS}`,
    `eth:arb1:${ADDRESS}`,
    `ethereum:${ADDRESS}@8453`,
    ` ${ADDRESS}\n`,
  ]);

  expect(results.map(result => result.error)).toEqual([
    null,
    'duplicate',
    'duplicate',
    'duplicate',
  ]);
});

test('an ENS name of an existing wallet is a duplicate', () => {
  expect(planImport(['alice.eth'], [ADDRESS])).toMatchObject([
    { error: 'duplicate' },
  ]);
});

test('an ENS name is the default label', () => {
  expect(planImport(['alice.eth'])).toMatchObject([
    { address: ADDRESS, label: 'alice.eth' },
  ]);
});

test('a typed label replaces the ENS name', () => {
  expect(planImport(['alice.eth, Main'])).toMatchObject([{ label: 'Main' }]);
});

test('a rejected line does not stop the lines after it', () => {
  const results = planImport(['0x123', 'unset.eth', ADDRESS]);

  expect(results.map(result => result.error)).toEqual([
    'invalid',
    'unresolved_name',
    null,
  ]);
});
