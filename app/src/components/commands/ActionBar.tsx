import { isOffered, type CommandKind, type Project, type Proposal } from '@pomona/protocol';
import type { ComponentProps, ReactNode } from 'react';
import { useObstacles } from '@/commands/obstacles';
import { useProposal } from '@/commands/useProposal';
import { Button } from '@/components/Button';
import { ButtonRow } from '@/components/ButtonRow';
import { Notice } from '@/components/Notice';
import { useMachine } from '@/fleet/queries';
import { InFlightCard } from './InFlightCard';
import { Obstacle } from './Obstacle';

interface BarAction
  extends
    Pick<ComponentProps<typeof Button>, 'label' | 'icon' | 'variant'>,
    Pick<Proposal, 'args' | 'alertId'> {
  kind: CommandKind;
}

interface Props {
  machineId: string;
  project?: Project;
  /** Those that don't apply in the target's present state are left out. */
  actions: BarAction[];
  /** Buttons that change nothing on the Mac. */
  children?: ReactNode;
}

/** The buttons that lead to Confirm, why they are disabled if they are, and what is under way. */
export function ActionBar({ machineId, project, actions, children }: Props) {
  const machine = useMachine(machineId);
  const obstacleTo = useObstacles(machineId);
  const proposal = useProposal();
  const projectId = project?.id ?? null;

  const offered = actions
    .filter(({ kind }) => machine && isOffered({ kind, machine, project }))
    .map((action) => ({ ...action, obstacle: obstacleTo({ kind: action.kind, project }) }));
  const reason = offered.find(({ obstacle }) => obstacle)?.obstacle;
  const inFlight = machine?.inFlight.find((command) => command.projectId === projectId);

  return (
    <>
      <ButtonRow>
        {offered.map(({ kind, args, alertId, obstacle, ...button }) => (
          <Button
            key={kind}
            {...button}
            hint={obstacle}
            disabled={obstacle !== undefined || proposal.isPending}
            busy={proposal.isPending && proposal.variables.kind === kind}
            onPress={() => proposal.mutate({ machineId, projectId, kind, args, alertId })}
          />
        ))}
        {children}
      </ButtonRow>
      {reason !== undefined && <Obstacle reason={reason} />}
      {reason === undefined && proposal.error && (
        <Notice tone="bad" action={{ label: 'Dismiss', onPress: proposal.reset }}>
          {proposal.error.message}
        </Notice>
      )}
      {inFlight && <InFlightCard commandId={inFlight.id} />}
    </>
  );
}
