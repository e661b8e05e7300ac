import { accessTo, mayOperate, MESSAGES, type Alert } from '@pomona/protocol';
import { useAcknowledge } from '@/alerts/queries';
import { useCommand } from '@/commands/queries';
import { ActivityRow } from '@/components/activity/ActivityRow';
import { Button } from '@/components/Button';
import { ButtonRow } from '@/components/ButtonRow';
import { ActionBar } from '@/components/commands/ActionBar';
import { Obstacle } from '@/components/commands/Obstacle';
import { Notice } from '@/components/Notice';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { Section } from '@/components/Section';
import { useMachine, useMachineDetail } from '@/fleet/queries';
import { useOnline } from '@/stores/connection';
import { useUser } from '@/stores/session';

const APPLY_FIX = { label: 'Apply fix', icon: 'build', variant: 'primary' } as const;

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
      {/* A project's fix can't be offered until the project's state is known. */}
      {fix && (fix.projectId === null || project) ? (
        <ActionBar
          machineId={machineId}
          project={project}
          actions={[{ ...APPLY_FIX, kind: fix.kind, args: fix.args, alertId: id }]}
        >
          {acknowledgeButton}
        </ActionBar>
      ) : (
        (fix ?? acknowledgeButton) && (
          <>
            <ButtonRow>
              {fix && <Button {...APPLY_FIX} disabled hint={obstacle} onPress={() => undefined} />}
              {acknowledgeButton}
            </ButtonRow>
            {obstacle && <Obstacle reason={obstacle} />}
          </>
        )
      )}
      {acknowledge.error && <Notice tone="bad">{acknowledge.error.message}</Notice>}
    </>
  );
}

function LastAttempt({ commandId }: { commandId: string }) {
  const command = useCommand(commandId).data;
  return command ? <ActivityRow command={command} /> : <Row title="A fix was proposed" />;
}
