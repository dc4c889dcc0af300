import { parseAddressInput } from './parseAddressInput';

const ADDRESS = '0x00000000000000000000000000000000000000ab';
const OTHER_ADDRESS = '0x00000000000000000000000000000000000000cd';
const KEY = 'ab'.repeat(32);
const WORDS =
  'legal winner thank year wave sausage worth useful legal winner thank yellow'.split(
    ' ',
  );

test.each([
  ['lowercase', ADDRESS],
  ['uppercase with 0X', ADDRESS.toUpperCase()],
  ['surrounding whitespace', ` ${ADDRESS}\n`],
  ['invisible characters', `\ufeff\u202a${ADDRESS}\u200b\u00a0`],
  ['a network prefix', `base:${ADDRESS}`],
  ['two network prefixes', `eth:arb1:${ADDRESS}`],
  ['a CAIP-10 account id', `eip155:8453:${ADDRESS}`],
  ['a chain id suffix', `ethereum:${ADDRESS}@8453`],
  ['a payment request', `ethereum:pay-${ADDRESS}@1?value=1e18`],
  ['an explorer link', `https://basescan.org/address/${ADDRESS}#tokentxns`],
  ['a link without a scheme', `debank.com/profile/${ADDRESS}/history`],
  ['a Safe link', `https://app.safe.global/home?safe=eth:${ADDRESS}`],
  [
    'a percent-encoded Safe link',
    `https://app.safe.global/home?safe=eth%3A${ADDRESS}`,
  ],
])('accepts an address with %s', (_form, input) => {
  expect(parseAddressInput(input)).toEqual({
    kind: 'address',
    address: ADDRESS,
  });
});

test.each([
  ['empty text', ''],
  ['too few digits', '0x123'],
  ['one digit too many', `${ADDRESS}0`],
  ['a digit that is not hex', ADDRESS.replace('ab', 'ag')],
  ['no 0x prefix', ADDRESS.slice(2)],
  ['two addresses', `${ADDRESS} ${OTHER_ADDRESS}`],
  [
    'a link with one digit too many',
    `https://basescan.org/address/${ADDRESS}0`,
  ],
  [
    'a link with two addresses',
    `https://basescan.org/token/${ADDRESS}?a=${OTHER_ADDRESS}`,
  ],
  ['a web domain', 'basescan.org'],
  ['an empty ENS label', '.eth'],
])('rejects %s', (_form, input) => {
  expect(parseAddressInput(input)).toEqual({ kind: 'invalid' });
});

test.each([
  ['64 hex digits', KEY],
  ['a transaction hash', `0x${KEY}`],
  ['a transaction link', `https://basescan.org/tx/0x${KEY}`],
  ['a key that ends like an ENS name', `${KEY}.eth`],
  ['a recovery phrase', WORDS.join(' ')],
  [
    'a numbered recovery phrase',
    WORDS.map((word, index) => `${index + 1}. ${word}`).join('\n'),
  ],
])('treats %s as a possible secret', (_form, input) => {
  expect(parseAddressInput(input)).toEqual({ kind: 'possible_secret' });
});

test('accepts an ENS name in any letter case', () => {
  expect(parseAddressInput(' Vault.Alice.ETH ')).toEqual({
    kind: 'ens_name',
    name: 'vault.alice.eth',
  });
});
