const { existsSync } = require('node:fs');
const path = require('node:path');

const hasIosFirebaseFile = existsSync(path.join(__dirname, 'ios/Benchtag/GoogleService-Info.plist'));

// Crashlytics adds an Xcode build phase that uploads symbols, which requires the Firebase file.
module.exports = {
  dependencies: hasIosFirebaseFile
    ? {}
    : { '@react-native-firebase/crashlytics': { platforms: { ios: { scriptPhases: [] } } } },
};
