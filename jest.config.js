const UNTRANSPILED_PACKAGES = [
  '@gorhom',
  '@react-native',
  '@react-navigation',
  '@sayem314',
  '@shopify/flash-list',
  'kdbush',
  'lucide-react-native',
  'nanoid',
  'p-limit',
  'react-error-boundary',
  'react-native',
  'standard-navigation',
  'supercluster',
  'yocto-queue',
];

module.exports = {
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/src', '<rootDir>/test'],
  testMatch: ['**/*.test.{ts,tsx}'],
  // The first test of a file also transpiles the app when the cache is cold.
  testTimeout: 60_000,
  resolver: 'react-native-reanimated/jest/resolver',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
  moduleNameMapper: {
    // The prebuilt CommonJS of these packages fails under Jest.
    '^(@gorhom/bottom-sheet|react-native-reorderable-list)$':
      '<rootDir>/node_modules/$1/src',
  },
  transform: {'\\.mjs$': 'babel-jest'},
  transformIgnorePatterns: [
    `node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')}))`,
  ],
};
