module.exports = {
  dependencies: {
    // ML Kit reports usage metrics, which iOS cannot block. iOS uses Vision instead.
    '@react-native-ml-kit/text-recognition': {platforms: {ios: null}},
  },
};
