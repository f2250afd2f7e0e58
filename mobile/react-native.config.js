const { hasFirebase } = require('./build-settings');

const unlinked = { platforms: { android: null, ios: null } };
const androidOnly = { platforms: { ios: null } };

// Expo's own modules are kept to one platform in package.json, under `expo.autolinking`.
module.exports = {
  dependencies: {
    // On iOS this one would take the notification center's delegate from expo-notifications.
    'react-native-notify-kit': androidOnly,
    '@react-native-documents/picker': androidOnly,
    // Firebase's native code needs its google-services file, so without one it stays out of the build.
    ...(!hasFirebase && { '@react-native-firebase/app': unlinked, '@react-native-firebase/crashlytics': unlinked }),
  },
};
