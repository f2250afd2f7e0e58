const { hasFirebase } = require('./build-settings');

const unlinked = { platforms: { android: null, ios: null } };

// Firebase's native code needs its google-services file, so without one it stays out of the build.
module.exports = {
  dependencies: hasFirebase
    ? {}
    : { '@react-native-firebase/app': unlinked, '@react-native-firebase/crashlytics': unlinked },
};
