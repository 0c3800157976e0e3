const ANDROID_ONLY = { platforms: { ios: null } };

// iOS has no ringer control, camera service or speaker capability query. Linking these libraries
// there would activate the audio session and add microphone code to the binary.
module.exports = {
  dependencies: {
    'react-native-audio-api': ANDROID_ONLY,
    'react-native-notify-kit': ANDROID_ONLY,
    'react-native-volume-manager': ANDROID_ONLY,
  },
};
