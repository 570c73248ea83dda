const { availableParallelism } = require('node:os');

// Dependencies that ship only ES modules or untranspiled React Native code.
const transformedPackages = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  '@shopify/flash-list',
  '@expo',
  'expo',
];

// These directories of lib/ have no platform branch and no view, so one preset covers them.
const platformIndependentDirectories = [
  'api',
  'documents',
  'format',
  'i18n',
  'location',
  'manager-offers',
  'map',
  'notifications',
  'offers',
  'offline',
  'schedule',
  'session',
  'theme',
  'timesheets',
  'validation',
];

function createProject(platform, ignoredDirectories = []) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/**/*.test.{ts,tsx}'],
    testPathIgnorePatterns: [
      '/node_modules/',
      ...ignoredDirectories.map((directory) => `<rootDir>/lib/${directory}/`),
    ],
    modulePathIgnorePatterns: ['<rootDir>/server/'],
    setupFiles: [
      'react-native-gesture-handler/jestSetup',
      '<rootDir>/tests/support/phone-globals.ts',
    ],
    setupFilesAfterEnv: ['<rootDir>/tests/support/jest-setup.ts'],
    transform: {
      'AppRoot\\.tsx$': [
        'babel-jest',
        {
          caller: { name: 'metro', bundler: 'metro', platform },
          plugins: ['./tests/support/require-context-plugin'],
        },
      ],
    },
    transformIgnorePatterns: [`/node_modules/(?!${transformedPackages.join('|')})`],
    moduleNameMapper: {
      '\\.zip$': '<rootDir>/tests/support/asset-stub.js',
      // Metro resolves this to the source too; the compiled copy's callbacks are not worklets.
      '^react-native-gesture-handler/ReanimatedSwipeable$':
        '<rootDir>/node_modules/react-native-gesture-handler/src/components/ReanimatedSwipeable',
      '^@/(.*)$': '<rootDir>/$1',
      '^lucide-react-native/icons/(.*)$':
        '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
    },
  };
}

// Workers inherit the zone, so date assertions hold on any machine.
process.env.TZ = 'Europe/Paris';

module.exports = {
  projects: [createProject('ios'), createProject('android', platformIndependentDirectories)],
  testTimeout: 60_000,
  // On 2 cores, jest's default is a single worker.
  maxWorkers: Math.max(2, availableParallelism() - 1),
};
