const path = require('node:path');

const ENV_CONSUMER = path.join(
  'src',
  'services',
  'native',
  'createNativeServices.ts',
);

// The plugin inlines `process.env.X` for every key of .env, regardless of
// `allowlist`, so it runs on the one file that imports "@env".
const DOTENV_OVERRIDE = {
  test: filename => Boolean(filename?.endsWith(ENV_CONSUMER)),
  plugins: [
    [
      'module:react-native-dotenv',
      {
        path: path.join(__dirname, '.env'),
        allowlist: ['GEOCODER_URL'],
        quiet: true,
      },
    ],
  ],
};

module.exports = api => ({
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    ['module-resolver', {alias: {'@': './src', '@test': './test'}}],
    // The worklets plugin must be last.
    'react-native-worklets/plugin',
  ],
  // Tests mock "@env", so that a local .env cannot affect them.
  overrides: api.env('test') ? [] : [DOTENV_OVERRIDE],
});
