/** @type {import('@bacons/apple-targets/app.plugin').ConfigFunction} */
module.exports = (config) => ({
  type: 'widget',
  name: 'VitrineWidget',
  displayName: config.name,
  bundleIdentifier: '.widget',
  deploymentTarget: '16.4',
  // expo-share-intent adds the same group to the app and to the share extension.
  entitlements: {
    'com.apple.security.application-groups': [`group.${config.ios.bundleIdentifier}`],
  },
});
