const { withGradleProperties } = require('expo/config-plugins');

const PROPERTY_KEY = 'AsyncStorage_db_size_in_MB';

/**
 * Raises async-storage's total on Android from 6 MB, which a few years of chats would fill.
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = function withAsyncStorageSize(config) {
  return withGradleProperties(config, (mod) => {
    const otherItems = mod.modResults.filter((item) => item.key !== PROPERTY_KEY);
    mod.modResults = [...otherItems, { type: 'property', key: PROPERTY_KEY, value: '512' }];
    return mod;
  });
};
