/** Packages that ship ES modules, JSX, Flow or worklets. */
const TRANSFORMED_PACKAGES = [
  'react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@gorhom',
  '@shopify',
  '@?firebase',
  'd3-[^/]+',
  'lucide-react-native',
  'react-error-boundary',
  'standard-navigation',
];

module.exports = {
  displayName: 'mobile',
  rootDir: '../..',
  preset: '@react-native/jest-preset',
  testMatch: ['<rootDir>/mobile/**/*.test.{ts,tsx}'],
  modulePathIgnorePatterns: ['<rootDir>/.cache', '<rootDir>/backend/dist'],
  resolver: '<rootDir>/test/mobile/resolver.js',
  transform: {
    '\\.(m?js|tsx?)$': [
      'babel-jest',
      { configFile: require.resolve('../../mobile/babel.config.js') },
    ],
  },
  transformIgnorePatterns: [
    `node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')})/)`,
  ],
  setupFiles: [
    'react-native-gesture-handler/jestSetup',
    '@shopify/flash-list/jestSetup',
  ],
  setupFilesAfterEnv: ['<rootDir>/test/mobile/setup.ts'],
  clearMocks: true,
};
