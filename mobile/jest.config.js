const ESM_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@sentry',
  '@shopify',
  'nativewind',
  'lucide-react-native',
  'markdown-it',
  'unicode-segmenter',
];

function project(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  const { watchPlugins, ...settings } = preset;
  const [babel, options] = preset.transform['\\.[jt]sx?$'];
  const compile = [babel, { ...options, plugins: [require.resolve('./testing/import-as-require')] }];
  return {
    ...settings,
    displayName: platform,
    testMatch: ['<rootDir>/{app,components,src}/**/*.test.{ts,tsx}'],
    transform: { ...preset.transform, '\\.[jt]sx?$': compile, '\\.mjs$': compile },
    transformIgnorePatterns: [
      `/node_modules/(?!(${ESM_PACKAGES.join('|')}))`,
      ...preset.transformIgnorePatterns.slice(1),
    ],
    moduleNameMapper: {
      '\\.css$': '<rootDir>/testing/empty.js',
      ...preset.moduleNameMapper,
      '^@/(.*)$': '<rootDir>/$1',
    },
    setupFiles: [...preset.setupFiles, '<rootDir>/testing/native-mocks.js'],
    setupFilesAfterEnv: ['<rootDir>/testing/setup.js'],
  };
}

// Generous, since the first test of a file also waits for React Native to be compiled. No test measures time.
module.exports = { projects: [project('ios'), project('android')], testTimeout: 300_000 };
