module.exports = {
  dependencies: {
    // Only the iCloud adapter uses it. Its Android half is a Google Drive network client.
    'react-native-cloud-storage': { platforms: { android: null } },
  },
};
