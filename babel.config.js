module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: ['react-native-worklets/plugin'],
  // Leaves Paper's unused components out of a release bundle.
  env: {production: {plugins: ['react-native-paper/babel']}},
};
