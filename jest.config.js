// Packages that publish untranspiled source or ES modules only.
const TRANSPILED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@gluestack',
  '@legendapp',
  '@gorhom',
  '@shopify/flash-list',
  '@bacons',
  'lucide-react-native',
  'nativewind',
  'uuid',
];

const commonConfig = {
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  modulePathIgnorePatterns: ['<rootDir>/server/', '<rootDir>/dist/'],
};

const nodeConfig = {
  ...commonConfig,
  testEnvironment: 'node',
  transform: {
    '\\.tsx?$': [
      'babel-jest',
      {
        configFile: false,
        presets: [require.resolve('@babel/preset-typescript')],
        plugins: [require.resolve('@babel/plugin-transform-modules-commonjs')],
      },
    ],
  },
};

function createPlatformProject(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  return {
    ...commonConfig,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: [
      '<rootDir>/**/*.test.tsx',
      '<rootDir>/{components,hooks,services,widgets}/**/*.test.ts',
    ],
    setupFilesAfterEnv: [
      '<rootDir>/test/setup/nativeModules.ts',
      '<rootDir>/test/setup/console.ts',
    ],
    transform: { '\\.mjs$': preset.transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: [`/node_modules/(?!${TRANSPILED_PACKAGES.join('|')})`],
  };
}

module.exports = {
  // The first test of a file pays for transforming and loading the whole app.
  testTimeout: 120_000,
  maxWorkers: '100%',
  // Each screen test file loads the whole app, and a worker with a large heap is slow to exit.
  workerIdleMemoryLimit: '1GB',
  projects: [
    {
      ...nodeConfig,
      displayName: 'node',
      testMatch: [
        '<rootDir>/{constants,database,dev,domain,lib,locales,plugins,repositories,scripts,sync,transfer}/**/*.test.ts',
      ],
      setupFilesAfterEnv: ['<rootDir>/test/setup/console.ts'],
    },
    createPlatformProject('ios'),
    createPlatformProject('android'),
    {
      ...nodeConfig,
      displayName: 'integration',
      testMatch: ['<rootDir>/test/integration/**/*.test.ts'],
    },
  ],
};
