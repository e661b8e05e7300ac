import { expect, test } from 'vitest';
import { parseListeners } from './listeners';
import { parseProcessList } from './processList';
import { treeOfGroup } from './processTree';

const PS = `    1     0     1     0 Ss     0.3  21344 Mon Jan  4 08:00:01 2027     /sbin/launchd
  700     1   700   501 Ss     0.0   1200 Thu Jan 14 09:15:00 2027     /bin/sh
  812   700   700   501 R     12.5  80000 Thu Jan 14 09:15:01 2027     /Applications/My Tools.app/Contents/MacOS/My Tools
  813   812   813   501 Ss     0.0   4000 Thu Jan 14 09:15:02 2027 node
  814     1   813   501 S      0.0   4000 Thu Jan 14 09:15:02 2027 esbuild
  815   812   700   501 Z      0.0      0 Thu Jan 14 09:15:02 2027 <defunct>
  900     1   900    -2 S      0.0   4000 Thu Jan 14 09:15:02 2027 /usr/sbin/distnoted
`;

test('reads ps, with spaces in names and without zombies', () => {
  const processes = parseProcessList(PS);
  expect(processes.map(({ pid }) => pid)).toEqual([1, 700, 812, 813, 814, 900]);
  expect(processes[2]).toEqual({
    pid: 812,
    parentPid: 700,
    groupId: 700,
    userId: 501,
    cpuPct: 12.5,
    memoryBytes: 81_920_000,
    startedAt: '2027-01-14T09:15:01.000Z',
    name: 'My Tools',
  });
});

test("a group's tree has the groups that its children founded", () => {
  expect(treeOfGroup(parseProcessList(PS), 700).map(({ pid }) => pid)).toEqual([
    700, 812, 813, 814,
  ]);
});

test('reads lsof, once for each process and port', () => {
  expect(parseListeners('p812\nf21\nn*:3000\nf22\nn[::1]:3000\np90\nf5\nn127.0.0.1:80\n')).toEqual([
    { pid: 90, port: 80 },
    { pid: 812, port: 3000 },
  ]);
});

test.each(['', 'usage: something else\n'])('finds nothing in %j', (output) => {
  expect([...parseProcessList(output), ...parseListeners(output)]).toEqual([]);
});
