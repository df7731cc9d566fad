/** @type {import('@bacons/apple-targets/app.plugin').Config} */
module.exports = {
  type: 'safari',
  name: 'SafariExtension',
  displayName: 'Open in Dogear',
  bundleIdentifier: '.safari',
  deploymentTarget: '16.4',
};
