const { expo } = require('../app.json');

// Config plugins and app icons affect only native builds, which start from app.json.
module.exports = {
  ...expo,
  platforms: [...expo.platforms, 'web'],
  icon: undefined,
  android: { ...expo.android, adaptiveIcon: undefined },
  web: { favicon: require.resolve('../assets/favicon.png') },
  plugins: [],
};
