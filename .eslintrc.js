const DEV_CODE = {
  group: ['**/dev/**', '**/test/**', '**/bench/**'],
  message: 'Shipped code must not import dev/, test/ or bench/.',
};
const CHAIN = {
  group: ['@rangebell/chain', 'viem'],
  message: 'Use the ChainReader and PoolReader interfaces.',
};
const FIREBASE_CLIENT = {
  group: ['firebase/*', '@firebase/*'],
  message: 'Only mobile/src/api and mobile/platform import the client SDK.',
};
const BACKEND = {
  group: [
    '@rangebell/backend',
    '**/backend/**',
    'firebase-admin',
    'firebase-functions',
  ],
  message: 'Only backend/ contains server-side Firebase code.',
};
const PLATFORM = {
  group: ['**/platform/**'],
  message: 'The entry point injects platform implementations.',
};

function restrictImports(files, patterns) {
  return {
    files,
    excludedFiles: ['*.test.*'],
    rules: {
      'no-restricted-imports': ['error', { patterns: [DEV_CODE, ...patterns] }],
    },
  };
}

module.exports = {
  root: true,
  extends: '@react-native',
  env: { es2022: true },
  ignorePatterns: ['dist', 'mobile/ios', 'test-results'],
  rules: { curly: 'error' },
  overrides: [
    { files: ['*.js'], parserOptions: { requireConfigFile: false } },
    {
      files: ['*.ts', '*.tsx', '*.mts'],
      parser: '@typescript-eslint/parser',
      plugins: ['@typescript-eslint'],
      rules: {
        '@typescript-eslint/no-explicit-any': 'error',
        '@typescript-eslint/no-non-null-assertion': 'error',
      },
    },
    {
      // Contracts pack several fields into one word.
      files: ['core/**', 'chain/**', 'dev/chains/**', 'test/chain/**'],
      rules: { 'no-bitwise': 'off' },
    },
    restrictImports(['core/**'], [CHAIN, FIREBASE_CLIENT, BACKEND]),
    restrictImports(['chain/**'], [FIREBASE_CLIENT, BACKEND]),
    restrictImports(['backend/**'], [CHAIN, FIREBASE_CLIENT, PLATFORM]),
    restrictImports(['backend/index.ts'], [FIREBASE_CLIENT]),
    restrictImports(['mobile/**'], [CHAIN, BACKEND]),
    restrictImports(
      ['mobile/src/**'],
      [CHAIN, BACKEND, PLATFORM, FIREBASE_CLIENT],
    ),
    restrictImports(['mobile/src/api/**'], [CHAIN, BACKEND, PLATFORM]),
  ],
};
