// A browser has no UI thread to send a worklet's source to.
const WEB_WORKLETS = {
  omitNativeOnlyData: true,
  substituteWebPlatformChecks: true,
};

module.exports = (api) => {
  const web = api.caller((caller) => caller?.platform === 'web');
  return {
    presets: [['babel-preset-expo', { worklets: !web }]],
    plugins: web ? [['react-native-worklets/plugin', WEB_WORKLETS]] : [],
  };
};
