import { readNetwork } from '@pomona/agent/macos/network';
import { expect, test } from 'vitest';
import { macTools, UNHELPFUL_TOOLS } from './samples';

const ipv4 = (address, netmask, mac) => [{ family: 'IPv4', address, netmask, mac }];
const ethernet = { en0: ipv4('192.168.5.20', '255.255.252.0', '00:00:5e:00:53:a0') };
const wifi = { en1: ipv4('192.168.6.9', '255.255.252.0', '6a:00:5e:00:53:77') };
const vpn = { utun3: ipv4('100.101.102.103', '255.255.255.255', '00:00:00:00:00:00') };

test('a Mac at 192.168.5.20/22 is woken at 192.168.7.255, whatever VPN it is on', async () => {
  expect(await readNetwork(macTools(), { ...vpn, ...wifi, ...ethernet })).toEqual({
    lanId: expect.any(String),
    mac: '00:00:5e:00:53:a0',
    broadcast: '192.168.7.255',
    wifi: false,
    wakeOnLan: true,
  });
});

test('a relay on Wi-Fi and a VPN shares the LAN of a wired Mac behind the same router', async () => {
  const target = await readNetwork(macTools(), ethernet);
  const relay = await readNetwork(macTools(), { ...vpn, ...wifi });
  expect(relay).toMatchObject({ lanId: target.lanId, wifi: true, mac: '6a:00:5e:00:53:77' });
});

test('the same subnet behind another router is another LAN', async () => {
  const elsewhere = macTools({
    'scutil show':
      '<dictionary> {\n  ARPResolvedHardwareAddress : 0:9:9:9:9:9\n  InterfaceName : en0\n}',
  });
  const [here, there] = await Promise.all(
    [macTools(), elsewhere].map((tools) => readNetwork(tools, ethernet)),
  );
  expect(there.lanId).not.toBe(here.lanId);
});

test('the port’s own address is used when macOS hides the live one', async () => {
  const hidden = { en0: ipv4('192.168.5.20', '255.255.252.0', '02:00:00:00:00:00') };
  expect(await readNetwork(macTools(), hidden)).toMatchObject({ mac: '00:00:5e:00:53:a0' });
});

test('a self-assigned address and a VPN are no LAN', async () => {
  const unplugged = { ...vpn, en0: ipv4('169.254.3.4', '255.255.0.0', '00:00:5e:00:53:a0') };
  expect(await readNetwork(macTools(), unplugged)).toBeUndefined();
});

test.each([
  [' womp                 0\n', false],
  [' sleep                1\n', undefined],
])('wake for network access with %j is %s', async (settings, wakeOnLan) => {
  const network = await readNetwork(macTools({ 'pmset -g': settings }), ethernet);
  expect(network.wakeOnLan).toBe(wakeOnLan);
});

test.each(UNHELPFUL_TOOLS)('%s output gives no network', async (_name, tools) => {
  expect(await readNetwork(tools, ethernet)).toBeUndefined();
});
