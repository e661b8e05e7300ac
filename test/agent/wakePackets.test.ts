import { createSocket } from 'node:dgram';
import { once } from 'node:events';
import { sendWakePackets } from '@pomona/agent/power/wakePackets';
import { expect, onTestFinished, test } from 'vitest';

async function listenOnLoopback() {
  const packets = [];
  const socket = createSocket('udp4', (packet) => packets.push(packet)).bind(0, '127.0.0.1');
  onTestFinished(() => socket.close());
  await once(socket, 'listening');
  return { port: socket.address().port, packets };
}

test('a wake is 102 bytes, repeated to each port', async () => {
  const listeners = [await listenOnLoopback(), await listenOnLoopback()];
  const ports = listeners.map(({ port }) => port);
  await sendWakePackets({ mac: '0:0:5E:0:53:A', broadcast: '127.0.0.1' }, ports);

  const mac = [0x00, 0x00, 0x5e, 0x00, 0x53, 0x0a];
  const packet = Buffer.from([Array(6).fill(0xff), ...Array(16).fill(mac)].flat());
  expect(packet).toHaveLength(102);
  for (const { packets } of listeners)
    await expect.poll(() => packets).toEqual([packet, packet, packet]);
});

test('an address that is not a hardware address is refused by name', async () => {
  const { port } = await listenOnLoopback();
  await expect(sendWakePackets({ mac: 'studio', broadcast: '127.0.0.1' }, [port])).rejects.toThrow(
    'studio is not a hardware address.',
  );
});
