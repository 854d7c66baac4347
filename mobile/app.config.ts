import 'tsx/cjs';
import { colours } from '@mba/domain/look';
import type { ExpoConfig } from 'expo/config';
import { version } from './package.json';

const BUNDLE_ID = process.env.APP_BUNDLE_ID ?? 'com.mbaprep.app';

// The plugin makes a native build upload its source maps, so it is on only when told where to.
const { SENTRY_URL: url, SENTRY_ORG: organization, SENTRY_PROJECT: project } = process.env;
const sourceMapUpload: ExpoConfig['plugins'] =
  url && organization && project ? [['@sentry/react-native/expo', { url, organization, project }]] : [];

const config: ExpoConfig = {
  name: 'MBA Prep',
  slug: 'mba-prep',
  version,
  scheme: 'mbaprep',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: { bundleIdentifier: BUNDLE_ID, supportsTablet: true, usesAppleSignIn: true },
  android: {
    package: BUNDLE_ID,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: colours.light.brand,
    },
    // The template and libraries ask for these; the app uses none of them.
    blockedPermissions: ['SYSTEM_ALERT_WINDOW', 'WRITE_EXTERNAL_STORAGE'].map(
      (name) => `android.permission.${name}`,
    ),
  },
  web: { bundler: 'metro', output: 'single', favicon: './assets/icon.png', themeColor: colours.light.brand },
  experiments: { baseUrl: '/app' },
  plugins: [
    'expo-apple-authentication',
    'expo-font',
    [
      'expo-image-picker',
      {
        photosPermission: 'Choose a photo to attach to your post on the wall.',
        cameraPermission: false,
        microphonePermission: false,
      },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 120,
        backgroundColor: colours.light.page,
        dark: { backgroundColor: colours.dark.page },
      },
    ],
    ...sourceMapUpload,
  ],
};

export default config;
