import { folderNameFieldSchema, walletLabelFieldSchema } from './formFields';

test.each(['x'.repeat(40), 'Стейблы', '稳定币', 'عملات', '👩‍🌾 Farms'])(
  'accepts the folder name %s',
  name => {
    expect(folderNameFieldSchema.parse(` ${name} `)).toBe(name);
  },
);

test.each(['', ' \u200b ', 'x'.repeat(41), '🔔'.repeat(21)])(
  'rejects the folder name "%s"',
  name => {
    expect(folderNameFieldSchema.safeParse(name).success).toBe(false);
  },
);

test('a blank label is null', () => {
  expect(walletLabelFieldSchema.parse('  ')).toBeNull();
});

test.each([
  [32, true],
  [33, false],
])('a label of %i characters is valid: %s', (length, isValid) => {
  expect(walletLabelFieldSchema.safeParse('x'.repeat(length)).success).toBe(
    isValid,
  );
});
