/* global jest */
/** Mocks the native modules that the production entry loads. */
require('expo-router/testing-library')

jest.mock('expo-crypto', () => ({ getRandomValues: require('node:crypto').randomFillSync }))
jest.mock('expo-image', () => ({ Image: 'Image' }))
jest.mock('expo-network', () => ({ addNetworkStateListener: () => ({ remove: jest.fn() }) }))
jest.mock('expo-sqlite', () => require('./jest-expo-sqlite'))
jest.mock('react-native-webview', () => ({ WebView: 'WebView' }))

jest.mock('expo-asset', () => ({
  Asset: class {
    static fromModule = () => new this()
    downloaded = true
    localUri = 'file:///font.ttf'
    downloadAsync = async () => this
  },
}))

jest.mock('expo-file-system', () => ({
  File: class {
    base64 = async () => ''
  },
}))

jest.mock('expo-secure-store', () => {
  const store = require('../node/dependencies').createMemorySecureStore()
  return {
    getItemAsync: store.getItem,
    setItemAsync: store.setItem,
    deleteItemAsync: store.deleteItem,
  }
})

jest.mock('expo-notifications', () => ({
  addNotificationResponseReceivedListener: () => ({ remove: jest.fn() }),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  getAllScheduledNotificationsAsync: async () => [],
  getLastNotificationResponse: () => null,
  getPermissionsAsync: async () => ({ status: 'undetermined', canAskAgain: true }),
  setNotificationHandler: jest.fn(),
}))

// FlashList's own jestSetup.js does this too, but also replaces FlashList with a missing export.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 400, height: 100 }),
}))

// No screen test uses these.
jest.mock('@react-native-community/datetimepicker', () => ({}))
jest.mock('@react-native-google-signin/google-signin', () => ({}))
jest.mock('expo-apple-authentication', () => ({}))
jest.mock('expo-camera', () => ({}))
jest.mock('expo-contacts', () => ({}))
jest.mock('expo-print', () => ({}))
jest.mock('expo-screen-capture', () => ({}))
jest.mock('react-native-gifted-charts', () => ({}))
jest.mock('react-native-svg', () => ({}))
jest.mock('react-native-thermal-receipt-printer-image-qr', () => ({}))
