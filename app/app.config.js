/** The server serves the browser build under a path, which the build names in POMONA_WEB_BASE. */
module.exports = ({ config }) => ({
  ...config,
  experiments: { ...config.experiments, baseUrl: process.env.POMONA_WEB_BASE },
});
