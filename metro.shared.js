const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

/** Builds the Metro configuration of the production root or of `dev/`. */
function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  config.watchFolders = [__dirname];
  config.resolver.blockList = [
    config.resolver.blockList,
    /[\\/]backend[\\/](node_modules|interop|\.data)[\\/]/,
  ].flat();
  // Without `module`, @hookform/resolvers adds a second, CommonJS copy of react-hook-form.
  config.resolver.resolverMainFields = ['react-native', 'browser', 'module', 'main'];
  // Evaluates a module at its first use, which keeps unopened screens out of the launch.
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
  });

  return withNativeWind(config, {
    input: path.join(__dirname, 'src/theme/tailwind.css'),
    inlineRem: 16,
    disableTypeScriptGeneration: true,
  });
}

module.exports = { createMetroConfig };
