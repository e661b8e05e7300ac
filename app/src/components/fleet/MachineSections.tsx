import type { MachineDetail } from '@pomona/protocol';
import { useState } from 'react';
import { AlertRow } from '@/components/alerts/AlertRow';
import { Button } from '@/components/Button';
import { ProjectRow } from '@/components/projects/ProjectRow';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { Section } from '@/components/Section';
import { byName } from '@/fleet/byName';
import { DiskCard } from './DiskCard';

const PROJECTS_AT_FIRST = 20;
const RECENT_ALERTS = 5;

export function MachineSections({ machine }: { machine: MachineDetail }) {
  return (
    <>
      <Section title="Disk">
        <DiskCard machine={machine} />
      </Section>
      <Projects machine={machine} />
      <Section title="Recent alerts">
        <RowGroup>
          {machine.recentAlerts.slice(0, RECENT_ALERTS).map((alert) => (
            <AlertRow key={alert.id} alert={alert} compact />
          ))}
          {machine.recentAlerts.length === 0 && (
            <Row
              icon="checkmark-circle-outline"
              iconTone="good"
              title="All quiet"
              subtitle="Crashes, a full disk and expiring certificates show here."
            />
          )}
        </RowGroup>
      </Section>
    </>
  );
}

function Projects({ machine: { projects, projectsRunning } }: { machine: MachineDetail }) {
  const [limit, setLimit] = useState(PROJECTS_AT_FIRST);
  const total = projects.length;
  const shown = [...projects].sort(byName).slice(0, limit);
  return (
    <Section
      title="Projects"
      detail={total > 0 ? `${projectsRunning} of ${total} running` : undefined}
    >
      <RowGroup>
        {shown.map((project) => (
          <ProjectRow key={project.id} project={project} />
        ))}
        {total > limit && (
          <Button variant="quiet" label={`Show all ${total}`} onPress={() => setLimit(Infinity)} />
        )}
        {total === 0 && (
          <Row
            icon="layers-outline"
            title="No projects yet"
            subtitle="List them in ~/.pomona/config.yaml on this Mac. They appear as you save it."
          />
        )}
      </RowGroup>
    </Section>
  );
}
