const { FIREBASE_FILES } = require('./firebase-files')

const UNLINKED = { platforms: { android: null, ios: null } }

module.exports = {
  dependencies: {
    // The thermal printer library imports it for network printers, which the app does not use.
    'react-native-ping': UNLINKED,
    ...(!FIREBASE_FILES && {
      '@react-native-firebase/app': UNLINKED,
      '@react-native-firebase/crashlytics': UNLINKED,
    }),
  },
}
