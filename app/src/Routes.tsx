import { ExpoRoot } from 'expo-router';

const routeFiles = require.context('./app', true, /\.tsx?$/);

/** Apart from `mount`, so that adding a route file refreshes the app in place. */
export function Routes() {
  return <ExpoRoot context={routeFiles} />;
}
