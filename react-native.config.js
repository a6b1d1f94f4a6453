module.exports = {
  dependencies: {
    // Every key-value call of this library rejects on Android.
    'react-native-cloud-store': { platforms: { android: null } },
  },
};
