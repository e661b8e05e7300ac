import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { onTestFinished } from 'vitest';

/** A loopback TCP proxy in front of a test's own server or database. It ends with the test. */
export async function startProxy(targetUrl: string) {
  let target = new URL(targetUrl);
  let isCut = false;
  const links = new Set();

  const proxy = createServer({ noDelay: true }, (client) => {
    if (isCut) return client.resetAndDestroy();
    const upstream = connect({
      host: target.hostname,
      port: Number(target.port || 5432),
      noDelay: true,
    });
    const link = { client, upstream };
    links.add(link);
    for (const [from, to] of [
      [client, upstream],
      [upstream, client],
    ]) {
      from.on('error', () => {}).pipe(to);
      from.on('close', () => {
        links.delete(link);
        to.destroySoon();
      });
    }
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');

  function cut() {
    isCut = true;
    for (const { client, upstream } of links) [client, upstream].forEach((end) => end.destroy());
  }
  onTestFinished(() => {
    cut();
    proxy.close();
  });

  const url = new URL(targetUrl);
  url.host = `127.0.0.1:${proxy.address().port}`;
  return {
    url: url.href.replace(/\/$/, ''),
    /** Drops every connection, and refuses new ones until `pointAt`. */
    cut,
    pointAt(nextUrl: string) {
      target = new URL(nextUrl);
      isCut = false;
    },
    /** Stops taking what the target sends, with the connections left open. Returns the undo. */
    stall() {
      links.forEach(({ client, upstream }) => upstream.unpipe(client));
      return () => links.forEach(({ client, upstream }) => upstream.pipe(client));
    },
  };
}
