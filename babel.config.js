module.exports = {
  presets: ['module:@react-native/babel-preset', 'nativewind/babel'],
  plugins: [
    // zod 4 uses `export * as`, which the React Native preset does not transform.
    '@babel/plugin-transform-export-namespace-from',
  ],
  overrides: [
    {
      exclude: /node_modules/,
      plugins: [
        ['module-resolver', { alias: { '@': './src' } }],
        ['module:react-native-dotenv', { allowlist: ['API_URL'] }],
      ],
    },
  ],
};
