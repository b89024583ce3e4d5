module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    // zod ships `export * as`, which React Native's preset does not transform.
    '@babel/plugin-transform-export-namespace-from',
    // Puts the values of .env in place of `process.env.NAME`.
    ['module:react-native-dotenv', { quiet: true }],
  ],
};
