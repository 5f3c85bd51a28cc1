const TRANSFORMED = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  'tamagui',
  '@tamagui',
  '@shopify/flash-list',
  '@likashefqet',
  '@scure',
  '@tanstack',
  'suncalc',
  '@exodus',
  'htmlparser2',
  'dom',
  'entities',
];

const project = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  roots: ['<rootDir>/app'],
  testMatch: ['**/*.test.js?(x)'],
  setupFiles: ['react-native-gesture-handler/jestSetup', './app/testing/setup.js'],
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [
    `/node_modules/(?!(${TRANSFORMED.join('|')}))`,
    '/node_modules/react-native-reanimated/plugin/',
    '/node_modules/@react-native/babel-preset/',
  ],
});

export default { projects: ['ios', 'android'].map(project), testTimeout: 180_000, maxWorkers: '50%' };
