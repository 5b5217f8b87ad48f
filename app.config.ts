import type { ExpoConfig } from 'expo/config'
import { withEntitlementsPlist } from 'expo/config-plugins'

import { FIREBASE_FILES } from './firebase-files'

const NAVY = '#0d244f'
const CAMERA_PURPOSE = 'Tarazu uses the camera to scan barcodes and photograph your items and logo.'
const FACE_ID_PURPOSE = 'Tarazu uses Face ID to open its app lock.'
const APPLICATION_ID = 'app.tarazu.billing'

/** Expo's template and the libraries declare these for features that the app does not use. */
const UNUSED_ANDROID_PERMISSIONS = [
  'android.hardware.usb.UsbAccessory',
  'android.permission.ACCESS_WIFI_STATE',
  'android.permission.BLUETOOTH_ADMIN',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.READ_MEDIA_IMAGES',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.WRITE_CONTACTS',
  // Push messages and install attribution, through expo-notifications.
  'com.google.android.c2dm.permission.RECEIVE',
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
  // Launcher badges, through expo-notifications.
  'android.permission.READ_APP_BADGE',
  'com.anddoes.launcher.permission.UPDATE_COUNT',
  'com.htc.launcher.permission.READ_SETTINGS',
  'com.htc.launcher.permission.UPDATE_SHORTCUT',
  'com.huawei.android.launcher.permission.CHANGE_BADGE',
  'com.huawei.android.launcher.permission.READ_SETTINGS',
  'com.huawei.android.launcher.permission.WRITE_SETTINGS',
  'com.majeur.launcher.permission.UPDATE_BADGE',
  'com.oppo.launcher.permission.READ_SETTINGS',
  'com.oppo.launcher.permission.WRITE_SETTINGS',
  'com.sec.android.provider.badge.permission.READ',
  'com.sec.android.provider.badge.permission.WRITE',
  'com.sonyericsson.home.permission.BROADCAST_BADGE',
  'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
  'me.everything.badger.permission.BADGE_COUNT_READ',
  'me.everything.badger.permission.BADGE_COUNT_WRITE',
]

// The app would refuse to start, so the release build fails first.
if (
  process.env.NODE_ENV === 'production' &&
  !process.env.EXPO_PUBLIC_API_URL?.startsWith('https://')
) {
  throw new Error('EXPO_PUBLIC_API_URL must start with https:// in a release build')
}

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

/** expo-notifications always adds it, but the app schedules only local notifications. */
function removePushEntitlement(config: ExpoConfig): ExpoConfig {
  return withEntitlementsPlist(config, (entitlementsConfig) => {
    delete entitlementsConfig.modResults['aps-environment']
    return entitlementsConfig
  })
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
    buildNumber: '1',
    googleServicesFile: FIREBASE_FILES?.ios,
    infoPlist: {
      NSBluetoothAlwaysUsageDescription: 'Tarazu uses Bluetooth to print receipts on your printer.',
    },
  },
  android: {
    package: APPLICATION_ID,
    versionCode: 1,
    googleServicesFile: FIREBASE_FILES?.android,
    // A restored database would share its number blocks with the phone that it came from.
    allowBackup: false,
    permissions: ['android.permission.BLUETOOTH_CONNECT'],
    blockedPermissions: UNUSED_ANDROID_PERMISSIONS,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: NAVY,
    },
  },
  plugins: [
    'expo-router',
    'expo-sqlite',
    // A phone set to Urdu would otherwise mirror the English screens.
    ['expo-localization', { supportsRTL: false, supportedLocales: ['en', 'hi'] }],
    // Android 12's phone-to-phone transfer ignores allowBackup. This plugin's rules omit databases.
    ['expo-secure-store', { faceIDPermission: FACE_ID_PURPOSE }],
    'expo-apple-authentication',
    ...listGoogleSignInPlugins(),
    ...listFirebasePlugins(),
    ['expo-local-authentication', { faceIDPermission: FACE_ID_PURPOSE }],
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

export default removePushEntitlement(config)
