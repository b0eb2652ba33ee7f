module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    // zod uses `export * as name`, which the React Native preset does not transform.
    '@babel/plugin-transform-export-namespace-from',
  ],
  overrides: [
    {
      // Limited to one file, because the plugin also rewrites `process.env` wherever it runs.
      test: filename => filename?.endsWith('firebaseOptions.ts') ?? false,
      plugins: [['module:react-native-dotenv', {allowUndefined: false, quiet: true}]],
    },
  ],
};
