import { lookup } from 'node:dns/promises';
import { networkInterfaces } from 'node:os';
import { macAddressField } from '@pomona/protocol';

/** What macOS shows when it hides the real address. */
const PLACEHOLDERS = ['00:00:00:00:00:00', '02:00:00:00:00:00'];

export function parseMac(text: string | undefined) {
  const mac = macAddressField.safeParse(text).data;
  return mac && !PLACEHOLDERS.includes(mac) ? mac : undefined;
}

export function subnetOf(address: string, netmask: string) {
  const mask = netmask.split('.').map(Number);
  const masked = (apply: (octet: number, bits: number) => number) =>
    address
      .split('.')
      .map((octet, index) => apply(Number(octet), mask[index] ?? 0))
      .join('.');
  return {
    network: masked((octet, bits) => octet & bits),
    broadcast: masked((octet, bits) => octet | (255 - bits)),
  };
}

export async function isThisComputer(url: string) {
  const host = new URL(url).hostname.replace(/^\[|\]$/g, '');
  const found = await lookup(host, { all: true }).catch(() => []);
  const own = Object.values(networkInterfaces()).flatMap((entries) => entries ?? []);
  return found.some(({ address }) => own.some((entry) => entry.address === address));
}
