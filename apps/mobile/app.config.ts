import type { ExpoConfig } from 'expo/config';

// Phones block plain HTTP to public hosts, so it is accepted only for a development machine.
const API_URL_PATTERN = /^(https:\/\/\S+|http:\/\/([\w.-]*localhost|[\d.]+)(:\d+)?\/?)$/;

if (!API_URL_PATTERN.test(process.env.EXPO_PUBLIC_API_URL ?? '')) {
  throw new Error(
    'EXPO_PUBLIC_API_URL must be set to the https URL of the Rightaway server. http is accepted for localhost or an IP address.',
  );
}

const APPLICATION_ID = 'uk.rightaway.app';

const config: ExpoConfig = {
  name: 'Rightaway',
  slug: 'rightaway',
  description: 'Live UK train times and a journey planner for commuters.',
  version: '1.1.0',
  scheme: 'rightaway',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: { bundleIdentifier: APPLICATION_ID, config: { usesNonExemptEncryption: false } },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: '#0F8479',
    },
    // Expo's project template and modules request these, and the app uses none of them.
    blockedPermissions: [
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  web: { output: 'single', lang: 'en-GB', favicon: './assets/favicon.png' },
  plugins: [
    ['expo-router', { sitemap: false }],
    'expo-font',
    '@react-native-community/datetimepicker',
    [
      'expo-splash-screen',
      {
        image: './assets/splash-light.png',
        imageWidth: 200,
        backgroundColor: '#D9FBF4',
        dark: { image: './assets/splash-dark.png', backgroundColor: '#0B2B30' },
      },
    ],
  ],
};

export default config;
