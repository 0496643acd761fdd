const reactNative = require('@react-native/jest-preset/jest/resolver');
const worklets = require('react-native-worklets/jest/resolver');

// Both libraries bring a resolver, and Jest takes only one.
module.exports = (request, options) =>
  worklets(request, {
    ...options,
    defaultResolver: (path, narrowed) =>
      reactNative(path, { ...narrowed, defaultResolver: options.defaultResolver }),
  });
