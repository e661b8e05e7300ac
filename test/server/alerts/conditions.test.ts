import { DAY, HOUR, MINUTE, SECOND } from '@pomona/protocol';
import { Client } from 'pg';
import { describe, expect, vi } from 'vitest';
import { test } from '../../support/fixtures';
import { alertEvents, alertsOf } from './support';

describe('disk pressure', () => {
  test('Acceptance 12: a disk that goes from 85% to 91% raises a warning', async ({
    owner,
    mac,
  }) => {
    await mac.heartbeat({ diskUsedPct: 85 });
    expect(await alertsOf(owner)).toEqual([]);

    await mac.heartbeat({ diskUsedPct: 91, diskFreeBytes: 45e9, diskTotalBytes: 500e9 });
    const alerts = await alertsOf(owner);
    expect(alerts).toMatchObject([
      {
        machineId: mac.machineId,
        machineName: 'Studio',
        projectId: null,
        type: 'disk_pressure',
        severity: 'warning',
        status: 'open',
        message: 'Disk is 91% full',
        evidence: { usedPct: 91, freeBytes: 45e9, totalBytes: 500e9 },
        suggestedFix: null,
      },
    ]);
    expect(await alertEvents(owner)).toEqual(alerts);
  });

  test('a disk hovering at a threshold gives one warning, then one escalation', async ({
    owner,
    mac,
  }) => {
    for (const diskUsedPct of [89.9, 90.1, 89.9, 90.1, 97, 96.9, 97.1])
      await mac.heartbeat({ diskUsedPct });
    const [{ id }] = await alertsOf(owner);
    expect(await alertEvents(owner)).toMatchObject([
      { id, severity: 'warning' },
      { id, severity: 'critical' },
    ]);
  });

  test('it resolves only under 88%, and a later one is a new alert', async ({ owner, mac }) => {
    for (const diskUsedPct of [90, 88]) await mac.heartbeat({ diskUsedPct });
    expect(await alertsOf(owner)).toMatchObject([{ status: 'open', message: 'Disk is 88% full' }]);
    for (const diskUsedPct of [87.9, 89, 92]) await mac.heartbeat({ diskUsedPct });
    expect(await alertsOf(owner)).toMatchObject([{ status: 'open' }, { status: 'resolved' }]);
  });

  test('once acknowledged, it reopens only on a higher severity', async ({
    server,
    owner,
    mac,
  }) => {
    await mac.heartbeat({ diskUsedPct: 91 });
    const [{ id, raisedAt }] = await alertsOf(owner);
    await owner.call('PATCH /alerts/:id', { id, body: { status: 'acknowledged' } });
    await server.advance(SECOND);

    await mac.heartbeat({ diskUsedPct: 95 });
    expect(await alertsOf(owner)).toMatchObject([{ status: 'acknowledged', raisedAt }]);
    await mac.heartbeat({ diskUsedPct: 97 });
    expect(await alertsOf(owner)).toMatchObject([
      { id, status: 'open', acknowledgedByName: null, raisedAt: server.clock.now().toISOString() },
    ]);
  });

  test('its fix is the one the Mac declares, and only Apply fix proposes it', async ({
    owner,
    mac,
  }) => {
    const fixes = [
      { name: 'renew', commandLine: 'mkcert shop.test', for: 'ssl_expiry' },
      { name: 'clear-npm-cache', commandLine: 'npm cache clean --force', for: 'disk_pressure' },
    ];
    await mac.heartbeat({ diskUsedPct: 91, fixes });
    const [{ id, suggestedFix }] = await alertsOf(owner);
    expect(await owner.call('GET /alerts/:id', { id })).toMatchObject({ suggestedCommandId: null });
    expect(await owner.call('GET /commands')).toEqual([]);

    const command = await owner.propose({ machineId: mac.machineId, alertId: id, ...suggestedFix });
    expect(command).toMatchObject({
      source: 'alert',
      status: 'proposed',
      preview: { commandLine: 'npm cache clean --force' },
    });
    expect((await alertEvents(owner)).at(-1)).toMatchObject({ id, suggestedCommandId: command.id });
  });
});

describe('certificates', () => {
  const certificate = (server, lifeMs, more = {}) => ({
    name: 'shop.test',
    notBefore: server.clock.now().toISOString(),
    notAfter: new Date(server.clock.now().getTime() + lifeMs).toISOString(),
    ...more,
  });

  test('one warns at 14 days, is critical at 3, and resolves when renewed', async ({
    server,
    owner,
    mac,
  }) => {
    const first = certificate(server, 15 * DAY);
    await mac.heartbeat({ certificates: [first] });
    expect(await alertsOf(owner)).toEqual([]);

    for (const [days, severity, left] of [
      [1, 'warning', 14],
      [10, 'warning', 4],
      [1, 'critical', 3],
    ]) {
      await server.advance(days * DAY);
      const evidence = { name: 'shop.test', notAfter: first.notAfter };
      expect(await alertsOf(owner)).toMatchObject([
        { type: 'ssl_expiry', severity, message: `shop.test expires in ${left} days`, evidence },
      ]);
    }
    await mac.heartbeat({ certificates: [certificate(server, 90 * DAY)] });
    expect(await alertsOf(owner)).toMatchObject([{ status: 'resolved' }]);
  });

  test('a self-renewing one is quiet until it has expired', async ({ server, owner, mac }) => {
    await mac.heartbeat({ certificates: [certificate(server, 20 * HOUR, { selfRenewing: true })] });
    expect(await alertsOf(owner)).toEqual([]);
    await server.advance(20 * HOUR);
    expect(await alertsOf(owner)).toMatchObject([
      { severity: 'critical', message: 'shop.test has expired' },
    ]);
  });

  test('an unmarked short-lived one has one alert across renewals', async ({
    server,
    owner,
    mac,
  }) => {
    for (let renewal = 0; renewal < 3; renewal++) {
      await server.advance(16 * HOUR);
      await mac.heartbeat({ certificates: [certificate(server, 20 * HOUR)] });
    }
    const [{ notAfter }] = mac.facts.certificates;
    expect(await alertsOf(owner)).toMatchObject([
      { status: 'open', severity: 'critical', evidence: { notAfter } },
    ]);
  });

  test('of two with one name, the sooner speaks', async ({ server, owner, mac }) => {
    await mac.heartbeat({
      certificates: [10, 2, 90].map((days) => certificate(server, days * DAY)),
    });
    expect(await alertEvents(owner)).toMatchObject([{ message: 'shop.test expires in 2 days' }]);
  });
});

test('a problem on the Mac is an alert for as long as it is reported', async ({ owner, mac }) => {
  const config = { key: 'config', message: 'config.yaml, line 4: unknown key comand\n  comand: x' };
  await mac.heartbeat({ problems: [config] });
  await mac.heartbeat({ problems: [{ key: 'a.pem', message: 'a.pem can’t be read.' }] });
  expect(await alertsOf(owner)).toMatchObject([
    { type: 'other', status: 'open', message: 'a.pem can’t be read.' },
    {
      status: 'resolved',
      message: 'config.yaml, line 4: unknown key comand',
      evidence: { detail: config.message },
    },
  ]);
});

describe('silence', () => {
  test('Acceptance 2: 90 s of it raises one alert, which a heartbeat resolves', async ({
    server,
    owner,
    mac,
  }) => {
    const lastSeenAt = server.clock.now().toISOString();
    mac.silence();
    await server.advance(88 * SECOND);
    expect(await alertsOf(owner)).toEqual([]);

    await server.advance(2 * SECOND);
    const raised = {
      type: 'unreachable',
      status: 'open',
      message: 'Studio stopped answering',
      evidence: { lastSeenAt },
    };
    expect(await alertEvents(owner)).toMatchObject([raised]);
    await server.advance(HOUR);
    await mac.heartbeat();
    expect(await alertEvents(owner)).toMatchObject([raised, { status: 'resolved' }]);
  });

  test('a late report of sleep resolves it', async ({ server, owner, mac }) => {
    mac.silence();
    await server.advance(90 * SECOND);
    await mac.sleep();
    expect(await alertsOf(owner)).toMatchObject([{ type: 'unreachable', status: 'resolved' }]);
  });

  test('after a restart it waits for the deadline, then gives the likely cause', async ({
    server,
    owner,
    mac,
  }) => {
    mac.script = 'hang';
    await mac.heartbeat({ restart: { ...mac.facts.restart, fileVault: true } });
    const { id } = await owner.proposeAndConfirm({
      machineId: mac.machineId,
      kind: 'restart_machine',
    });
    await owner.commandReaches(id, 'running');
    mac.silence();
    await server.advance(9 * MINUTE);
    expect(await alertsOf(owner)).toEqual([]);
    await server.advance(MINUTE);
    expect(await alertsOf(owner)).toMatchObject([
      {
        message: 'Studio did not come back from its restart',
        evidence: { explanation: expect.stringContaining('FileVault') },
      },
    ]);
  });
});

test('a heartbeat costs no alert query unless it changes something', async ({
  mac,
  onTestFinished,
}) => {
  await mac.heartbeat({ diskUsedPct: 91 });
  const query = vi.spyOn(Client.prototype, 'query');
  onTestFinished(() => query.mockRestore());
  const alertQueries = () => query.mock.calls.filter(([{ text }]) => text?.includes('"alerts"'));
  await mac.heartbeat();
  expect(alertQueries()).toEqual([]);

  await mac.heartbeat({ diskUsedPct: 50 });
  expect(alertQueries()).not.toEqual([]);
  query.mockClear();
  await mac.heartbeat({ osVersion: 'macOS 26.0' });
  expect(alertQueries()).toEqual([]);
});
