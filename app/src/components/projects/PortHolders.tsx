import type { Project } from '@pomona/protocol';
import { Fragment } from 'react';
import { ActionBar } from '@/components/commands/ActionBar';
import { Notice } from '@/components/Notice';

/** Other processes that are in a project's way, each with the means to end it. */
export function PortHolders({ project }: { project: Project }) {
  return project.portHolders.map(({ port, name, pid, startedAt }) => (
    <Fragment key={`${port}:${pid}`}>
      <Notice tone="warn">{`Port ${port} is held by ${name} (pid ${pid})`}</Notice>
      <ActionBar
        machineId={project.machineId}
        actions={[
          {
            kind: 'kill_process',
            args: { pid, startedAt },
            label: `End ${name}`,
            icon: 'close-circle-outline',
            variant: 'danger',
          },
        ]}
      />
    </Fragment>
  ));
}
