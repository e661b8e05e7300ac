import { BlockList, isIP } from 'node:net';

export const LOOPBACK_NETWORKS = ['127.0.0.0/8', '::1/128'];
export const TAILSCALE_NETWORKS = ['100.64.0.0/10', 'fd7a:115c:a1e0::/48'];

const familyOf = (address: string) => (isIP(address) === 6 ? 'ipv6' : 'ipv4');

function parseNetwork(network: string) {
  const [, address = '', prefix] = /^([^/%]+)(?:\/(\d{1,3}))?$/.exec(network) ?? [];
  const bits = familyOf(address) === 'ipv6' ? 128 : 32;
  return { address, prefix: Number(prefix ?? bits), bits };
}

/** A CIDR range, or a single address. */
export function isNetwork(text: string): boolean {
  const { address, prefix, bits } = parseNetwork(text);
  return isIP(address) !== 0 && prefix <= bits;
}

/** IPv4 ranges also match the IPv4-mapped addresses that a dual-stack listener reports. */
export function networkMatcher(networks: string[]): (address: string) => boolean {
  const list = new BlockList();
  for (const { address, prefix } of networks.map(parseNetwork)) {
    list.addSubnet(address, prefix, familyOf(address));
  }
  return (address) => list.check(address, familyOf(address));
}
