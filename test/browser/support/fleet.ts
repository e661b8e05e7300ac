export const macRow = (page, name) =>
  page.getByRole('button').filter({ has: page.getByText(name, { exact: true }) });

/** A step in the Confirm sheet's progress, by how it is read out: "Running, in progress". */
export const step = (page, name) => page.getByRole('listitem', { name });

/** What the app has written down for its next launch. */
export const storedCache = (page) =>
  page.evaluate(() => localStorage.getItem('pomona.cache') ?? '');

/** The status of every command, newest first. */
export const statuses = async (phone) =>
  (await phone.call('GET /commands')).map(({ status }) => status);

/** Heartbeat facts that put Macs on one LAN. */
export const onLan = (host) => ({
  network: { lanId: 'home', mac: `00:00:5e:00:53:0${host}`, broadcast: '192.0.2.255' },
});
