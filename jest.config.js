const nodeProject = {
  testEnvironment: 'node',
  modulePathIgnorePatterns: ['<rootDir>/.cache', '<rootDir>/backend/dist'],
  transform: {
    '\\.ts$': [
      'babel-jest',
      {
        presets: [
          ['@babel/preset-env', { targets: { node: 'current' } }],
          '@babel/preset-typescript',
        ],
      },
    ],
  },
};

module.exports = {
  // Child processes cannot serialize the bigints of a failed assertion.
  workerThreads: true,
  maxWorkers: 2,
  testTimeout: 60_000,
  projects: [
    {
      ...nodeProject,
      displayName: 'unit',
      testMatch: [
        '<rootDir>/{core,chain,backend,dev}/**/*.test.ts',
        '<rootDir>/test/ios/**/*.test.ts',
      ],
    },
    {
      ...nodeProject,
      displayName: 'chain',
      testMatch: ['<rootDir>/test/chain/**/*.test.ts'],
    },
    {
      ...nodeProject,
      displayName: 'backend',
      testMatch: ['<rootDir>/test/{backend,rules}/**/*.test.ts'],
    },
    '<rootDir>/test/mobile/jest.config.js',
  ],
};
