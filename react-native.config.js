import { hasFirebase } from './scripts/phones/firebaseFiles.cjs';

// Firebase's native code stops the build, or the app, if it has no project to start with.
const unlinked = { platforms: { ios: null, android: null } };

export default {
  dependencies: hasFirebase
    ? {}
    : { '@react-native-firebase/app': unlinked, '@react-native-firebase/messaging': unlinked },
};
