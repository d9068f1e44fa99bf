const { withGradleProperties } = require('expo/config-plugins');

const PROPERTY = { type: 'property', key: 'AsyncStorage_db_size_in_MB', value: '100' };

/** Raises Android's 6 MB total for AsyncStorage, which holds the offline cache. */
module.exports = function withAsyncStorageSize(config) {
  return withGradleProperties(config, (gradleConfig) => {
    gradleConfig.modResults = [...gradleConfig.modResults.filter(({ key }) => key !== PROPERTY.key), PROPERTY];
    return gradleConfig;
  });
};
