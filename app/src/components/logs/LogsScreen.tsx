import { LIMITS, type LogLine, type Project } from '@pomona/protocol';
import dayjs from 'dayjs';
import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { BarScreen } from '@/components/BarScreen';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { OfflineBanner } from '@/components/fleet/OfflineBanner';
import { IconButton } from '@/components/IconButton';
import { QueryFallback } from '@/components/paging/QueryFallback';
import { useMachine, useMachineDetail } from '@/fleet/queries';
import { countOf } from '@/lib/format';
import { haptics } from '@/lib/haptics';
import { filterLines, searchPattern, type LevelFilter } from '@/logs/search';
import type { Tail } from '@/logs/tail';
import { useLogTail } from '@/logs/useLogTail';
import { radius, space } from '@/theme';
import { LogList } from './LogList';
import { LogBadge, StoredLogNotice } from './LogStatus';
import { LogToolbar } from './LogToolbar';

/** The log of a project or, without one, of a whole Mac. */
export function LogsScreen({ machineId, project }: { machineId: string; project?: Project }) {
  const machine = useMachine(machineId);
  const projects = useMachineDetail(machineId, !project).data?.projects;
  const log = useLogTail(machineId, project?.id);
  const [search, setSearch] = useState('');
  const [level, setLevel] = useState<LevelFilter>('all');
  // Scrolling up holds the lines as Pause does, or a busy log would drop those being read.
  const [hold, setHold] = useState<{ tail: Tail; by: 'pause' | 'scroll' } | null>(null);

  const tail = hold?.tail ?? log.tail;
  const paused = hold?.by === 'pause';
  const unseen = log.tail.printed - tail.printed;
  const pattern = searchPattern(search);
  const { shown, counts } = filterLines(tail.lines, level, pattern);
  const name = project?.name ?? machine?.name ?? 'Logs';

  function originOf({ projectId }: LogLine) {
    if (project) return undefined;
    return projectId === null ? 'agent' : projects?.find(({ id }) => id === projectId)?.name;
  }

  const asText = (line: LogLine) =>
    [dayjs(line.ts).format('YYYY-MM-DD HH:mm:ss'), line.level, originOf(line), line.text]
      .filter((part) => part !== undefined)
      .join(' ');

  function togglePause() {
    haptics.toggle();
    setHold(paused ? null : { tail, by: 'pause' });
  }

  function showAll() {
    setSearch('');
    setLevel('all');
  }

  return (
    <BarScreen
      title={name}
      subtitle={machine && (project ? `On ${machine.name}` : 'All logs')}
      back={{ label: name, href: project ? `/projects/${project.id}` : `/machines/${machineId}` }}
      accessory={
        <>
          {log.loaded && <LogBadge machine={machine} paused={paused} />}
          <IconButton
            icon={paused ? 'play' : 'pause'}
            label={paused ? 'Resume' : 'Pause'}
            disabled={!log.loaded}
            onPress={togglePause}
          />
        </>
      }
    >
      <View style={styles.controls}>
        {log.loaded && <OfflineBanner />}
        {machine && <StoredLogNotice machine={machine} />}
        <LogToolbar
          {...{ search, level, counts }}
          onSearch={setSearch}
          onLevel={setLevel}
          exportLines={shown.length > 0 ? () => shown.map(asText) : undefined}
        />
      </View>
      {shown.length === 0 ? (
        <ScrollView
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.controls}
        >
          {!log.loaded && <QueryFallback query={log} subject="log" />}
          {log.loaded && tail.lines.length === 0 && (
            <EmptyState
              icon="terminal-outline"
              title="Nothing printed yet"
              message={`Lines appear here as ${name} prints them.`}
            />
          )}
          {tail.lines.length > 0 && (
            <EmptyState
              icon="search"
              title="No matching lines"
              message={`Nothing in the last ${LIMITS.logTail} lines matches.`}
              action={{ label: 'Show all lines', onPress: showAll }}
            />
          )}
        </ScrollView>
      ) : (
        <LogList
          lines={shown}
          highlight={pattern}
          originOf={originOf}
          following={!hold}
          onLeaveEnd={() => setHold(hold ?? { tail, by: 'scroll' })}
          onReachEnd={() => paused || setHold(null)}
        />
      )}
      {hold && shown.length > 0 && (
        <Button
          variant="primary"
          icon="arrow-down"
          label={unseen > 0 ? countOf(unseen, 'new line') : 'Jump to latest'}
          hint="Shows the latest line and follows the log"
          style={styles.jump}
          onPress={() => setHold(null)}
        />
      )}
    </BarScreen>
  );
}

const styles = StyleSheet.create({
  controls: { gap: space.sm, paddingHorizontal: space.lg, paddingVertical: space.sm },
  jump: {
    position: 'absolute',
    bottom: space.lg,
    alignSelf: 'center',
    paddingHorizontal: space.lg,
    borderRadius: radius.pill,
  },
});
