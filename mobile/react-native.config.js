const firebaseFiles = require('./firebase-files');

// Firebase's native code needs its file, so a platform without one is built without Firebase.
const platforms = Object.fromEntries(
  Object.entries(firebaseFiles).flatMap(([platform, file]) => (file ? [] : [[platform, null]])),
);

module.exports = {
  dependencies: {
    '@react-native-firebase/app': { platforms },
    '@react-native-firebase/crashlytics': { platforms },
  },
};
