import type { ConfigContext } from 'expo/config';

/** The server serves the browser build under a path, which the build names in POMONA_WEB_BASE. */
export default ({ config }: ConfigContext) => ({
  ...config,
  experiments: { ...config.experiments, baseUrl: process.env.POMONA_WEB_BASE },
});
