const { ios: permissionTexts } = require('./locales/en.json');

/** The https host of the API, which also serves the e-mail links. Null in a development build without one. */
function getLinkHost() {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? '';
  if (URL.canParse(apiUrl) && new URL(apiUrl).protocol === 'https:') return new URL(apiUrl).hostname;
  if (process.env.NODE_ENV !== 'production') return null;
  throw new Error(`A release build needs an https address in EXPO_PUBLIC_API_URL, but it is "${apiUrl}".`);
}

module.exports = ({ config }) => {
  const host = getLinkHost();
  const linkFilter = {
    action: 'VIEW',
    autoVerify: true,
    category: ['BROWSABLE', 'DEFAULT'],
    data: [{ scheme: 'https', host, pathPrefix: '/open/' }],
  };
  return {
    ...config,
    ios: {
      ...config.ios,
      associatedDomains: host ? [`applinks:${host}`] : [],
      infoPlist: { CFBundleAllowMixedLocalizations: true, ...permissionTexts },
    },
    android: { ...config.android, intentFilters: host ? [linkFilter] : [] },
  };
};
