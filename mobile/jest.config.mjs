/** Packages that ship ES modules or JSX, which Babel has to transform for Jest. */
const UNTRANSPILED_PACKAGES = [
  '@dr.pogodin',
  '@expo',
  '@maplibre',
  '@react-native',
  '@react-navigation',
  'expo',
  'lucide-react-native',
  'react-error-boundary',
  'react-native',
  'standard-navigation',
];

export default {
  preset: 'jest-expo',
  resolver: 'react-native-worklets/jest/resolver.js',
  setupFiles: ['react-native-gesture-handler/jestSetup.js'],
  setupFilesAfterEnv: ['./test/setup.ts'],
  testMatch: ['**/*.test.{ts,tsx}'],
  testTimeout: 60_000,
  transform: { '\\.mjs$': ['babel-jest', { presets: ['babel-preset-expo'] }] },
  transformIgnorePatterns: [
    `/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`,
    '/node_modules/(react-native-worklets/plugin|@react-native/babel-preset)/',
  ],
};
