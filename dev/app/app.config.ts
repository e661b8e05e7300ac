import { expo } from '../../app/app.json';

const fromApp = (path: string) => `../../app/${path}`;

/** The app's own config, less the parts that only a native build reads. */
export default {
  ...expo,
  icon: fromApp(expo.icon),
  android: { package: expo.android.package },
  web: { ...expo.web, favicon: fromApp(expo.web.favicon) },
  plugins: [],
};
