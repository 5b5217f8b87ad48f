module.exports = {
  dependencies: {
    // The thermal printer library imports it for network printers, which the app does not use.
    'react-native-ping': { platforms: { android: null, ios: null } },
  },
}
