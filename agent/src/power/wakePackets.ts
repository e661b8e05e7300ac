import { createSocket } from 'node:dgram';
import { once } from 'node:events';
import { setTimeout as delay } from 'node:timers/promises';
import type { WakeTarget } from '../host';
import { parseMac } from '../system/addresses';

const WAKE_PORTS = [9, 7];
const REPEATS = 3;
const PAUSE_MS = 100;

/** Six 0xFF bytes, then the hardware address sixteen times. */
function magicPacket(address: string) {
  const mac = parseMac(address);
  if (!mac) throw new Error(`${address} is not a hardware address.`);
  return Buffer.from('ff'.repeat(6) + mac.replaceAll(':', '').repeat(16), 'hex');
}

/** Broadcasts are never acknowledged and Wi-Fi drops some, so each port gets several. */
export async function sendWakePackets({ mac, broadcast }: WakeTarget, ports = WAKE_PORTS) {
  const packet = magicPacket(mac);
  const socket = createSocket('udp4');
  const send = (port: number) =>
    new Promise<void>((resolve, reject) =>
      socket.send(packet, port, broadcast, (error) => (error ? reject(error) : resolve())),
    );
  try {
    await once(socket.bind(), 'listening');
    socket.setBroadcast(true);
    for (let round = 0; round < REPEATS; round++) {
      if (round > 0) await delay(PAUSE_MS);
      await Promise.all(ports.map(send));
    }
  } finally {
    socket.close();
  }
}
