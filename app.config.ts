import type { ExpoConfig } from 'expo/config'

const NAVY = '#0d244f'
const APPLICATION_ID = 'app.tarazu.billing'

const config: ExpoConfig = {
  name: 'Tarazu',
  slug: 'tarazu',
  scheme: 'tarazu',
  version: '1.0.0',
  platforms: ['android', 'ios'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: { bundleIdentifier: APPLICATION_ID },
  android: {
    package: APPLICATION_ID,
    // A restored database would share its number blocks with the phone that it came from.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: NAVY,
    },
  },
  plugins: [
    'expo-router',
    'expo-sqlite',
    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', imageWidth: 160, backgroundColor: NAVY },
    ],
  ],
}

export default config
