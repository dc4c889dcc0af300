module.exports = {
  displayName: 'mobile',
  rootDir: '../..',
  preset: '@react-native/jest-preset',
  testMatch: ['<rootDir>/mobile/**/*.test.{ts,tsx}'],
};
