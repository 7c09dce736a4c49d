const { expo } = require('../apps/mobile/app.json');

// The browser preview needs none of the phone app's native configuration.
module.exports = {
  name: expo.name,
  slug: expo.slug,
  version: expo.version,
  scheme: expo.scheme,
  experiments: expo.experiments,
  userInterfaceStyle: expo.userInterfaceStyle,
  platforms: ['web'],
  web: { output: 'single' },
};
