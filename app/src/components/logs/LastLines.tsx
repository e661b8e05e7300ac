import type { Project } from '@pomona/protocol';
import { SectionFallback } from '@/components/paging/SectionFallback';
import { Section } from '@/components/Section';
import { crashExcerpt } from '@/logs/crashExcerpt';
import { useLogTail } from '@/logs/useLogTail';
import { LogExcerpt } from './LogExcerpt';

const LINES = 4;

/** A live glimpse of a project's log. */
export function LastLines({ project }: { project: Project }) {
  const log = useLogTail(project.machineId, project.id);
  const { lines } = log.tail;
  return (
    <Section title="Last lines">
      {log.loaded ? (
        <LogExcerpt
          lines={project.state === 'crashed' ? crashExcerpt(lines, LINES) : lines.slice(-LINES)}
          // While lines keep coming, one row each holds the rest of the screen still.
          rowsPerLine={project.state === 'running' ? 1 : 4}
          whenEmpty={`${project.name} hasn’t printed anything yet.`}
        />
      ) : (
        <SectionFallback query={log} />
      )}
    </Section>
  );
}
