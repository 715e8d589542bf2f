const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

/**
 * The interface is English. With `supportsRtl`, an Android phone set to a right-to-left language
 * would mirror it and swap `textAlign`, which would align Arabic text to the left.
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = function withLeftToRightLayout(config) {
  return withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    application.$['android:supportsRtl'] = 'false';
    return mod;
  });
};
