import type { IncomingMessage } from 'node:http';
import proxyAddress from 'proxy-addr';
import { perServer } from '../context';
import { Refusal } from '../http/refusal';
import { networkMatcher } from './networks';

/** Anyone can write X-Forwarded-For, so it counts only from a proxy on the server's own host. */
export const TRUSTED_PROXIES = proxyAddress.compile('loopback');

const hostnameOf = (url: string) => URL.parse(url)?.hostname;

/** Why a request or a socket's handshake may not come in, or null if it may. */
export const meshGate = perServer(({ settings, publicUrl }) => {
  const isAllowed = networkMatcher(settings.allowedNetworks);
  const ownHostnames = ['localhost', '127.0.0.1', '[::1]', hostnameOf(publicUrl)];

  // Otherwise any website could reach the server through the browser of someone on the mesh.
  function isFromForeignPage({ headers: { origin, host } }: IncomingMessage) {
    if (origin === undefined) return false;
    return ![...ownHostnames, hostnameOf(`http://${host}`)].includes(hostnameOf(origin) ?? origin);
  }

  return (request: IncomingMessage): Refusal | null => {
    const address = proxyAddress(request, TRUSTED_PROXIES);
    // Tailscale marks the traffic that Funnel brings in from the internet.
    if (!address || !isAllowed(address) || 'tailscale-funnel-request' in request.headers) {
      return new Refusal(
        'outside_network',
        'This server answers only on its private network. Connect to that network, or add yours to the server’s ALLOWED_NETWORKS.',
      );
    }
    if (!isFromForeignPage(request)) return null;
    return new Refusal(
      'outside_network',
      'This server answers only its own pages. If this is one of them, set the server’s PUBLIC_URL to its address.',
    );
  };
});
