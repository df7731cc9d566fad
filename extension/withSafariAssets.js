const path = require('node:path');

const { withDangerousMod } = require('expo/config-plugins');

const { buildExtension } = require('./buildExtension');

/**
 * Makes `expo prebuild` build the browser extension into the resources of the Safari target.
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = function withSafariAssets(config) {
  return withDangerousMod(config, [
    'ios',
    (iosConfig) => {
      buildExtension(path.join(iosConfig.modRequest.projectRoot, 'targets/safari/assets'));
      return iosConfig;
    },
  ]);
};
