const UNTRANSPILED_PACKAGES = [
  '@?react-native',
  '@react-navigation',
  '@shopify/flash-list',
  'gifted-charts-core',
  'immer',
  'kdbush',
  'lucide-react-native',
  'react-redux',
  'standard-navigation',
  'supercluster',
];

module.exports = {
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/src', '<rootDir>/packages', '<rootDir>/scripts'],
  resolver: 'react-native-reanimated/jest/resolver',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  transform: {'\\.mjs$': 'babel-jest'},
  transformIgnorePatterns: [
    `node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')}))`,
  ],
};
