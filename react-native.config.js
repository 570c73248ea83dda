module.exports = {
  dependencies: {
    // On Android this library needs a Google API key and reports device data to Google.
    'react-native-maps': { platforms: { android: null } },
  },
};
