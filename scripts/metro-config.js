const { getDefaultConfig } = require('expo/metro-config');

/**
 * What the release and the dev entry's bundlers have in common.
 * @param {string} projectRoot
 */
function metroConfigFor(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  config.resolver.assetExts.push('wasm', 'tiles');
  // A module then runs when it is first used, which keeps other screens' code out of the launch.
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
  });
  return config;
}

module.exports = { metroConfigFor };
