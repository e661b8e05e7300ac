import type { networkInterfaces } from 'node:os';
import type { NetworkFacts } from '@pomona/protocol';
import { parseMac, subnetOf } from '../system/addresses';
import { fingerprint } from '../system/fingerprint';
import type { RunTool } from './tools';

type Interfaces = ReturnType<typeof networkInterfaces>;

/** Link-local addresses and the 100.64/10 of mesh clients: no Mac is woken over those. */
const NOT_A_LAN = /^(169\.254|100\.(6[4-9]|[7-9]\d|1[01]\d|12[0-7]))\./;

const field = (text: string, key: string) =>
  new RegExp(`^\\s*${key} ?: (.+)$`, 'm').exec(text)?.[1];

/** Ethernet and Wi-Fi ports. Tunnels are not hardware, so no VPN is ever among them. */
async function readHardwarePorts(run: RunTool) {
  const { stdout } = await run('/usr/sbin/networksetup', ['-listallhardwareports']);
  return stdout.split(/^(?=Hardware Port:)/m).flatMap((block) => {
    const device = field(block, 'Device');
    if (!device?.startsWith('en')) return [];
    const wifi = /Wi-?Fi|AirPort|WLAN/i.test(field(block, 'Hardware Port') ?? '');
    return [{ device, wifi, hardwareMac: parseMac(field(block, 'Ethernet Address')) }];
  });
}

/**
 * Each interface's router. This asks the configuration store, because the default route may be a
 * VPN's and Local Network privacy can hide the ARP table.
 */
async function readRouters(run: RunTool) {
  const scutil = async (input: string) => (await run('/usr/sbin/scutil', [], input)).stdout;
  const keys = (await scutil('list State:/Network/Service/[^/]+/IPv4\n')).match(/State:\S+/g) ?? [];
  const services = await scutil(keys.map((key) => `show ${key}\n`).join(''));
  return services.split(/^(?=<dictionary>)/m).map((service) => ({
    device: field(service, 'InterfaceName'),
    mac: parseMac(field(service, 'ARPResolvedHardwareAddress')),
  }));
}

async function readWakeOnLan(run: RunTool) {
  const { stdout } = await run('/usr/bin/pmset', ['-g']);
  const womp = /^\s*womp\s+([01])/m.exec(stdout)?.[1];
  return womp === undefined ? undefined : womp === '1';
}

/** The connection most likely to wake this Mac: one with a router, and a cable before Wi-Fi. */
export async function readNetwork(
  run: RunTool,
  interfaces: Interfaces,
): Promise<NetworkFacts | undefined> {
  const [ports, routers, wakeOnLan] = await Promise.all([
    readHardwarePorts(run),
    readRouters(run),
    readWakeOnLan(run),
  ]);
  const connections = ports.flatMap(({ device, wifi, hardwareMac }) => {
    const live = interfaces[device]?.find(
      ({ family, address }) => family === 'IPv4' && !NOT_A_LAN.test(address),
    );
    // Wi-Fi may use a private address, and that is the one the network knows.
    const mac = parseMac(live?.mac) ?? hardwareMac;
    if (!live || !mac) return [];
    const router = routers.find((candidate) => candidate.device === device && candidate.mac)?.mac;
    return [{ wifi, mac, router, ...subnetOf(live.address, live.netmask) }];
  });
  const [best] = connections.sort(
    (a, b) => Number(!a.router) - Number(!b.router) || Number(a.wifi) - Number(b.wifi),
  );
  if (!best) return undefined;
  const { mac, wifi, router, network, broadcast } = best;
  // Half the homes in the world are 192.168.1.0/24, so the router is what tells them apart.
  const lanId = fingerprint(`${router ?? 'no router'} ${network} ${broadcast}`);
  return { lanId, mac, broadcast, wifi, wakeOnLan };
}
