module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    ['module-resolver', {alias: {'@': './src', '@test': './test'}}],
    // The worklets plugin must be last.
    'react-native-worklets/plugin',
  ],
};
