const firebaseFiles = require('./firebase-files');

// Linked without its file, Firebase would fail the iOS build.
const firebase = {
  platforms: {
    ...(!firebaseFiles.android && { android: null }),
    ...(!firebaseFiles.ios && { ios: null }),
  },
};

module.exports = {
  dependencies: {
    '@react-native-firebase/app': firebase,
    '@react-native-firebase/crashlytics': firebase,
  },
};
