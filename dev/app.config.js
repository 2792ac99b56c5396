const { expo } = require('../app.json');

// Asset paths are relative to this directory. Config plugins affect only native builds.
module.exports = {
  ...expo,
  platforms: [...expo.platforms, 'web'],
  icon: '../assets/icon.png',
  android: { ...expo.android, adaptiveIcon: undefined },
  web: { favicon: '../assets/favicon.png' },
  plugins: [],
};
