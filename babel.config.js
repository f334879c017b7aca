module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    [
      'module-resolver',
      { cwd: __dirname, alias: { '@domain': './src/domain', '@data': './src/data', '@ui': './src/ui' } },
    ],
    // zod uses `export * as`, which the React Native preset does not transform.
    '@babel/plugin-transform-export-namespace-from',
    'react-native-worklets/plugin',
  ],
};
