import { readBattery, readIdentity, readMemoryUsedBytes } from '@pomona/agent/macos/facts';
import { createDarkWakeCheck, parsePowerEvent } from '@pomona/agent/macos/power';
import { runTool } from '@pomona/agent/macos/tools';
import { describe, expect, test } from 'vitest';
import { failure, macTools, UNHELPFUL_TOOLS } from './samples';

describe('identity', () => {
  test('is read from macOS, and the hardware id never leaves it as it is', async () => {
    expect(await readIdentity(macTools())).toEqual({
      hardwareId: expect.stringMatching(/^[0-9a-f]{32}$/),
      bootId: '7C1D5E0A-3B2F-4C6D-9E8F-0123456789AB',
      name: 'Owner’s Mac Studio',
      model: 'Mac Studio',
      osVersion: 'macOS 15.6.1',
    });
  });

  test('does without a computer name, a model and a version', async () => {
    const tools = macTools({
      scutil: failure('ComputerName: not set'),
      system_profiler: '',
      sw_vers: '?',
    });
    expect(await readIdentity(tools)).toMatchObject({
      name: expect.stringMatching(/./),
      model: undefined,
      osVersion: 'macOS',
    });
  });

  test('is never guessed for the boot', async () => {
    await expect(readIdentity(macTools({ sysctl: '' }))).rejects.toThrow("boot's id");
  });
});

test('memory in use leaves out the file cache', async () => {
  expect(await readMemoryUsedBytes(macTools())).toBe(1_200_000 * 16_384);
});

test.each([
  ['Battery Power', '100%; discharging; 17:53 remaining', { pct: 100, onBattery: true }],
  ['Battery Power', '9%; discharging; (no estimate)', { pct: 9, onBattery: true }],
  ['AC Power', '80%; AC attached; not charging', { pct: 80, onBattery: false }],
  ['AC Power', '99%; finishing charge; 0:04 remaining', { pct: 99, onBattery: false }],
])('the battery on %s at %s', async (source, charge, battery) => {
  const output = `Now drawing from '${source}'\n -InternalBattery-0 (id=1234567)\t${charge} present: true\n`;
  expect(await readBattery(macTools({ 'pmset -g batt': output }))).toEqual(battery);
});

test('a desktop has no battery', async () => {
  expect(await readBattery(macTools())).toBeUndefined();
});

test.each([
  ['Logging IORegisterForSystemPower sleep/wake messages', undefined],
  ['pmset is in logging mode now. Hit ctrl-c to exit.', undefined],
  ['2026-03-01 09:16:51 +0100 IORegisterForSystemPower: ...Sleeping...', 'sleep'],
  ['2026-03-01 09:17:36 +0100 IORegisterForSystemPower: ...HasPoweredOn...', 'wake'],
  ['', undefined],
])('the power log line %j means %s', (line, event) => expect(parsePowerEvent(line)).toBe(event));

describe('a dark wake', () => {
  const DARK = 'Current System Capabilities are: CPU Network\nCurrent Power State: 4\n';

  test('is a wake without graphics', async () => {
    const changes = {};
    const inDarkWake = createDarkWakeCheck(macTools(changes));
    expect(await inDarkWake()).toBe(false);
    changes['pmset -g systemstate'] = DARK;
    expect(await inDarkWake()).toBe(true);
  });

  test('is not assumed of a Mac that never lists graphics', async () => {
    expect(await createDarkWakeCheck(macTools({ 'pmset -g systemstate': DARK }))()).toBe(false);
  });
});

test.each(UNHELPFUL_TOOLS)('%s output gives no invented fact', async (_name, tools) => {
  await expect(readIdentity(tools)).rejects.toThrow('hardware id');
  expect(await readMemoryUsedBytes(tools)).toBeUndefined();
  expect(await readBattery(tools)).toBeUndefined();
  expect(await createDarkWakeCheck(tools)()).toBe(false);
});

test('a tool’s refusal, death and absence are told apart', async () => {
  const sh = (script, input) => runTool('/bin/sh', ['-c', script], input);
  expect(await sh('cat', 'hello')).toEqual({ outcome: 'succeeded', stdout: 'hello', problem: '' });
  expect(await sh('echo no >&2; exit 1')).toMatchObject({ outcome: 'failed', problem: 'no' });
  expect(await sh('kill $$')).toMatchObject({ outcome: 'killed' });
  expect(await runTool('/no/such/tool')).toMatchObject({
    outcome: 'failed',
    problem: expect.stringContaining('ENOENT'),
  });
});
