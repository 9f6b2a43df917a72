const resolve = require('react-native/jest/resolver');

module.exports = (request, options) =>
  resolve(
    request,
    `${options.basedir}/${request}`.includes('react-native-worklets')
      ? { ...options, extensions: options.extensions?.filter((name) => !name.includes('native')) }
      : options,
  );
