const { getDefaultConfig } = require('expo/metro-config');

/** The Metro settings of the app and of its development entries. */
function createMetroConfig(projectDirectory) {
  const config = getDefaultConfig(projectDirectory);
  config.watchFolders = [__dirname];
  config.resolver.assetExts.push('pack');

  // A module is evaluated on first use, so launch does not pay for screens that are not open.
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
  });
  return config;
}

module.exports = { createMetroConfig };
