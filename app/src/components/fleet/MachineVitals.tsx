import { SECOND, type Machine } from '@pomona/protocol';
import { StatStrip, type Stat } from '@/components/StatStrip';
import { useTicking } from '@/lib/clock';
import { formatPercent } from '@/lib/format';
import { formatUptime } from '@/lib/time';
import { useOnline } from '@/stores/connection';

const percentStat = (label: string, percent: number | null | undefined): Stat[] =>
  percent == null ? [] : [{ label, value: formatPercent(percent) }];

export function MachineVitals({ machine }: { machine: Machine }) {
  const { osVersion, battery } = machine;
  const [, system = 'System', version = osVersion] = /^(\D+) (\d.*)$/.exec(osVersion) ?? [];
  // Uptime runs on between heartbeats only while the Mac is known to be up.
  const up = useOnline() && machine.state === 'online' && machine.connected;
  const uptime = useTicking((now) =>
    formatUptime(machine.uptimeSec + (up ? (now - Date.parse(machine.lastSeenAt)) / SECOND : 0)),
  );
  return (
    <StatStrip
      stats={[
        { label: system, value: version },
        { label: 'Uptime', value: uptime },
        ...percentStat('CPU', machine.cpuPct),
        ...percentStat('Memory', machine.memoryPct),
        ...percentStat('Battery', battery?.pct),
      ]}
    />
  );
}
