const { withGradleProperties } = require('expo/config-plugins');

const propertyKey = 'AsyncStorage_db_size_in_MB';

/** Raises Android's 6 MB AsyncStorage limit to `sizeInMb`, so that the question bank fits. */
module.exports = function withAsyncStorageSize(appConfig, { sizeInMb }) {
  return withGradleProperties(appConfig, (config) => {
    config.modResults = [
      ...config.modResults.filter((property) => property.key !== propertyKey),
      { type: 'property', key: propertyKey, value: String(sizeInMb) },
    ];
    return config;
  });
};
