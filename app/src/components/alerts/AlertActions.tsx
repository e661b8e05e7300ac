import { accessTo, mayOperate, MESSAGES, type Alert } from '@pomona/protocol';
import { useAcknowledge } from '@/alerts/queries';
import { useCommand } from '@/commands/queries';
import { ActivityRow } from '@/components/activity/ActivityRow';
import { Button } from '@/components/Button';
import { ActionBar } from '@/components/commands/ActionBar';
import { Obstacle } from '@/components/commands/Obstacle';
import { Notice } from '@/components/Notice';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { Section } from '@/components/Section';
import { useMachine, useMachineDetail } from '@/fleet/queries';
import { useOnline } from '@/stores/connection';
import { useUser } from '@/stores/session';

/** The suggested fix with how its last attempt went, Apply fix, and Acknowledge. */
export function AlertActions({ alert }: { alert: Alert }) {
  const { id, machineId, status, suggestedCommandId } = alert;
  const fix = status === 'resolved' ? null : alert.suggestedFix;
  const project = useMachineDetail(machineId, !!fix?.projectId).data?.projects.find(
    (each) => each.id === fix?.projectId,
  );
  const acknowledge = useAcknowledge(id);
  const online = useOnline();
  const machine = useMachine(machineId);
  const user = useUser();
  const readOnly = machine && !mayOperate(accessTo(user, machine));
  const obstacle = !online ? MESSAGES.noConnection : readOnly ? MESSAGES.readOnly : undefined;

  const acknowledgeButton = status === 'open' && (
    <Button
      icon="checkmark"
      label="Acknowledge"
      busy={acknowledge.isPending}
      disabled={!!obstacle}
      hint={obstacle}
      onPress={acknowledge.mutate}
    />
  );

  return (
    <>
      {(fix !== null || suggestedCommandId !== null) && (
        <Section title="Suggested fix">
          <RowGroup>
            {fix && (
              <Row
                icon="build-outline"
                title={fix.label}
                subtitle="Nothing runs until you confirm it."
              />
            )}
            {suggestedCommandId !== null && <LastAttempt commandId={suggestedCommandId} />}
          </RowGroup>
        </Section>
      )}
      {fix ? (
        <ActionBar
          machineId={machineId}
          project={project}
          actions={[
            {
              kind: fix.kind,
              args: fix.args,
              alertId: id,
              label: 'Apply fix',
              icon: 'build',
              variant: 'primary',
            },
          ]}
        >
          {acknowledgeButton}
        </ActionBar>
      ) : (
        <>
          {acknowledgeButton}
          {acknowledgeButton && obstacle && <Obstacle reason={obstacle} />}
        </>
      )}
      {acknowledge.error && <Notice tone="bad">{acknowledge.error.message}</Notice>}
    </>
  );
}

function LastAttempt({ commandId }: { commandId: string }) {
  const command = useCommand(commandId).data;
  return command ? <ActivityRow command={command} /> : <Row title="A fix was proposed" />;
}
