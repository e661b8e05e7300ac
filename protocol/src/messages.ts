/** Sentences that the app, the server and outside programs all rely on, to the letter. */
export const MESSAGES = {
  readOnly: 'Read-only access',
  busy: 'Another action is running.',
  noConnection: 'No connection',
  noResponse: 'Machine did not respond',
  noRelay: 'No awake machine on this network can wake it.',
  wrongCredentials: 'Wrong email or password.',
} as const;
