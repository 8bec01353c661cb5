// Worklet source text is read only by a phone's UI runtime, and is a fifth of the web bundle.
const workletOptions = { omitNativeOnlyData: true, substituteWebPlatformChecks: true };

module.exports = {
  presets: [['babel-preset-expo', { worklets: false, reanimated: false }]],
  plugins: [['react-native-worklets/plugin', workletOptions]],
};
