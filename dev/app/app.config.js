const configure = require('../../app/app.config');
const { expo } = require('../../app/app.json');

const fromApp = (path) => `../../app/${path}`;

/** The app's own config, less the parts that only a native build reads. */
module.exports = configure({
  config: {
    ...expo,
    icon: fromApp(expo.icon),
    android: { package: expo.android.package },
    web: { ...expo.web, favicon: fromApp(expo.web.favicon) },
    plugins: [],
  },
});
