const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

// Without inlineRem, NativeWind takes a rem as 14 on phones and every size shrinks.
module.exports = withNativeWind(getDefaultConfig(__dirname), {
  input: './global.css',
  inlineRem: 16,
  disableTypeScriptGeneration: true,
});
