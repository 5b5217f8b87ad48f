import type { ExpoConfig } from 'expo/config'

import { FIREBASE_FILES } from './firebase-files'

const NAVY = '#0d244f'
const CAMERA_PURPOSE = 'Tarazu uses the camera to scan barcodes and photograph your items and logo.'
const APPLICATION_ID = 'app.tarazu.billing'

/** Google returns to the iOS app through a URL scheme: the client id with its parts reversed. */
function listGoogleSignInPlugins(): NonNullable<ExpoConfig['plugins']> {
  const iosClientId = process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID
  if (!iosClientId) return []
  const iosUrlScheme = iosClientId.split('.').reverse().join('.')
  return [['@react-native-google-signin/google-signin', { iosUrlScheme }]]
}

/** Firebase's plugin throws without its files, and its iOS SDK needs dynamic frameworks. */
function listFirebasePlugins(): NonNullable<ExpoConfig['plugins']> {
  if (!FIREBASE_FILES) return []
  return [
    '@react-native-firebase/app',
    '@react-native-firebase/crashlytics',
    ['expo-build-properties', { ios: { useFrameworks: 'dynamic' } }],
  ]
}

const config: ExpoConfig = {
  name: 'Tarazu',
  slug: 'tarazu',
  scheme: 'tarazu',
  version: '1.0.0',
  platforms: ['android', 'ios'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    googleServicesFile: FIREBASE_FILES?.ios,
    infoPlist: {
      NSBluetoothAlwaysUsageDescription: 'Tarazu uses Bluetooth to print receipts on your printer.',
    },
  },
  android: {
    package: APPLICATION_ID,
    googleServicesFile: FIREBASE_FILES?.android,
    // A restored database would share its number blocks with the phone that it came from.
    allowBackup: false,
    permissions: ['android.permission.BLUETOOTH_CONNECT'],
    blockedPermissions: [
      'android.permission.READ_MEDIA_IMAGES',
      'android.permission.WRITE_CONTACTS',
    ],
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: NAVY,
    },
  },
  plugins: [
    'expo-router',
    'expo-sqlite',
    'expo-apple-authentication',
    ...listGoogleSignInPlugins(),
    ...listFirebasePlugins(),
    [
      'expo-local-authentication',
      { faceIDPermission: 'Tarazu uses Face ID to open its app lock.' },
    ],
    [
      'expo-camera',
      { cameraPermission: CAMERA_PURPOSE, microphonePermission: false, recordAudioAndroid: false },
    ],
    [
      'expo-contacts',
      {
        contactsPermission:
          'Tarazu lists your contacts so that you can add them as customers or suppliers.',
      },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: CAMERA_PURPOSE,
        photosPermission: 'Tarazu uses the photos that you choose for your items and logo.',
        microphonePermission: false,
      },
    ],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: NAVY }],
    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', imageWidth: 160, backgroundColor: NAVY },
    ],
  ],
}

export default config
