module.exports = (api) => {
  // A worklet carries its own source as text, for a UI thread that a browser does not have.
  const web = api.caller((caller) => caller?.platform === 'web');
  const worklets = { omitNativeOnlyData: web, substituteWebPlatformChecks: web };
  return {
    presets: [['babel-preset-expo', { worklets: false, reanimated: false }]],
    plugins: [['react-native-worklets/plugin', worklets]],
  };
};
