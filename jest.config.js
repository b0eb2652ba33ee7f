const ES_MODULE_PACKAGES = [
  '@?react-native[^/]*',
  '@react-navigation',
  '@noble',
  '@?firebase',
  'uuid',
];

const sharedOptions = {
  transform: {'\\.(js|mjs|ts|tsx)$': 'babel-jest'},
  transformIgnorePatterns: [
    `node_modules/(?!(.*/node_modules/)?(${ES_MODULE_PACKAGES.join('|')})/)`,
  ],
};

function getTestPatterns(directories) {
  return directories.map(directory => `<rootDir>/__tests__/${directory}/**/*.test.{ts,tsx}`);
}

module.exports = {
  testTimeout: 120_000,
  projects: [
    {
      ...sharedOptions,
      displayName: 'node',
      testEnvironment: 'node',
      testMatch: getTestPatterns([
        'domain',
        'storage',
        'sync',
        'model',
        'functions',
        'rules',
        'network',
        'preview',
        'project',
      ]),
    },
    {
      ...sharedOptions,
      displayName: 'native',
      preset: '@react-native/jest-preset',
      testMatch: getTestPatterns(['device', 'ui', 'acceptance']),
      setupFiles: [
        'react-native-gesture-handler/jestSetup',
        '<rootDir>/__tests__/support/nativeSetup.ts',
      ],
    },
  ],
};
