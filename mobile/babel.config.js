module.exports = (api) => {
  // A worklet carries its own source as text, for a UI thread that a browser does not have.
  const web = api.caller((caller) => caller?.platform === 'web');
  const worklets = { omitNativeOnlyData: web, substituteWebPlatformChecks: web };
  // The plugin lengthens this option at every file. Jest hashes the options, and would never find its cache again.
  Object.defineProperty(worklets, 'importForwarding', { enumerable: false, writable: true });
  const jest = api.caller((caller) => caller?.bundler === 'jest');
  return {
    presets: [['babel-preset-expo', { worklets: false, reanimated: false }]],
    plugins: [['react-native-worklets/plugin', worklets]],
    // Jest runs CommonJS, which has no `import()`.
    overrides: jest ? [{ include: './src', plugins: ['@babel/plugin-transform-dynamic-import'] }] : [],
  };
};
