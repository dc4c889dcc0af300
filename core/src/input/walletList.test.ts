import fc from 'fast-check';
import { walletLabelFieldSchema } from './formFields';
import { formatWalletList, parseWalletList } from './walletList';

const ADDRESS = '0x00000000000000000000000000000000000000ab';
const OTHER_ADDRESS = '0x00000000000000000000000000000000000000cd';

test.each([
  ['a comma', `${ADDRESS},Cold storage`],
  ['a semicolon', `${ADDRESS} ; Cold storage`],
  ['a tab', `${ADDRESS}\tCold storage`],
  ['a space', `${ADDRESS} Cold storage`],
  ['quoted cells', `"${ADDRESS}","Cold storage"`],
  ['empty cells on both sides', `,${ADDRESS},Cold storage,,`],
])('reads a label after %s', (_form, text) => {
  expect(parseWalletList(text)).toMatchObject([
    { address: ADDRESS, label: 'Cold storage' },
  ]);
});

test('reads a label before the address', () => {
  expect(parseWalletList(`Cold storage\t${ADDRESS}`)).toMatchObject([
    { address: ADDRESS, label: 'Cold storage' },
  ]);
});

test.each([
  `${ADDRESS},Cold storage,1200.50`,
  `${ADDRESS}\tCold storage\tBase\t1,200.50`,
  `"${ADDRESS}";"Cold storage";"a; note"`,
  `Cold storage,${ADDRESS},Base`,
])('ignores the extra columns of %s', text => {
  expect(parseWalletList(text)).toMatchObject([
    { address: ADDRESS, label: 'Cold storage' },
  ]);
});

test('keeps a comma in a typed label', () => {
  expect(parseWalletList(`${ADDRESS}, Savings, long term`)).toMatchObject([
    { label: 'Savings, long term' },
  ]);
});

test('rejects a row whose third column is another wallet', () => {
  expect(parseWalletList(`${ADDRESS},Cold,${OTHER_ADDRESS}`)).toMatchObject([
    { kind: 'rejected' },
  ]);
});

test.each(['Address,Label,Balance', '"Name"\t"Wallet address"', 'Wallets:'])(
  'skips the header row %s',
  header => {
    expect(parseWalletList(`${header}\n${ADDRESS}`)).toMatchObject([
      { lineNumber: 2, address: ADDRESS },
    ]);
  },
);

test('does not take a mistyped first wallet for a header row', () => {
  expect(parseWalletList(`0x123, Main wallet\n${ADDRESS}`)).toMatchObject([
    { error: 'invalid' },
    { address: ADDRESS },
  ]);
});

test('skips empty rows and keeps the original line numbers', () => {
  const lines = parseWalletList(`\ufeff${ADDRESS}\r\n\r\n;;\r\nalice.eth\r\n`);

  expect(lines).toMatchObject([
    { lineNumber: 1, address: ADDRESS, label: null },
    { lineNumber: 4, name: 'alice.eth', label: null },
  ]);
});

test.each([`${ADDRESS}, ${OTHER_ADDRESS}`, 'alice.eth bob.eth'])(
  'does not read the second wallet in "%s" as a label',
  text => {
    expect(parseWalletList(text)).toMatchObject([{ error: 'several_wallets' }]);
  },
);

test('rejects a line whose label has 33 characters', () => {
  expect(parseWalletList(`${ADDRESS} ${'x'.repeat(33)}`)).toMatchObject([
    { error: 'label_too_long' },
  ]);
});

test('drops the text of a line that has a key beside its address', () => {
  const lines = parseWalletList(
    `${ADDRESS},${'ab'.repeat(32)}\n${OTHER_ADDRESS}`,
  );

  expect(lines).toMatchObject([
    { error: 'possible_secret', text: '' },
    { address: OTHER_ADDRESS },
  ]);
});

test('drops a recovery phrase that has one word on each line', () => {
  expect(parseWalletList('legal\n'.repeat(12))).toMatchObject([
    { error: 'possible_secret', text: '' },
  ]);
});

test('a copied wallet list parses back to the same wallets', () => {
  const labelArbitrary = fc
    .string({
      unit: fc.constantFrom(...'a ,;"\t\né金', '👩‍🌾', '.eth'),
      maxLength: 6,
    })
    .map(text => walletLabelFieldSchema.parse(text));

  fc.assert(
    fc.property(labelArbitrary, label => {
      const wallets = [
        { address: ADDRESS, label },
        { address: OTHER_ADDRESS, label: null },
      ] as const;
      expect(parseWalletList(formatWalletList(wallets))).toMatchObject(wallets);
    }),
    { seed: 1, numRuns: 1000 },
  );
});
