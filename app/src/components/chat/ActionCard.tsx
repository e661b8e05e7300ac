import type { Command } from '@pomona/protocol';
import { View } from 'react-native';
import { useCommandObstacle } from '@/commands/obstacles';
import { useCommand, useRejectCommand } from '@/commands/queries';
import { reviewCommand } from '@/commands/review';
import { commandTarget, commandTitle } from '@/commands/wording';
import { STATUS_LOOKS } from '@/components/activity/statusLooks';
import { Badge } from '@/components/Badge';
import { Beside } from '@/components/Beside';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { CodeBlock } from '@/components/CodeBlock';
import { Obstacle } from '@/components/commands/Obstacle';
import { RiskBadge } from '@/components/commands/RiskBadge';
import { Fact } from '@/components/Fact';
import { Notice } from '@/components/Notice';
import { SectionFallback } from '@/components/paging/SectionFallback';
import { Text } from '@/components/Text';
import { useTicking } from '@/lib/clock';
import { formatTimer } from '@/lib/time';
import { useOnline } from '@/stores/connection';
import { makeStyles, space } from '@/theme';

/** A write that an answer proposes, from the proposal through to how it ended. */
export function ActionCard({ commandId }: { commandId: string }) {
  const query = useCommand(commandId);
  return query.data ? <LiveCard command={query.data} /> : <SectionFallback query={query} />;
}

function LiveCard({ command }: { command: Command }) {
  const styles = useStyles();
  const timeLeft = useTicking((now) => {
    const left = Date.parse(command.deadlineAt ?? '') - now;
    return command.status === 'proposed' && left > 0 ? formatTimer(left) : null;
  });
  // Offline, no event says that the time ran out.
  const status = command.status === 'proposed' && !timeLeft ? 'expired' : command.status;
  const outcome = command.confirmedAt
    ? (command.resultMessage ?? command.progressMessage)
    : 'Nothing ran. Ask again for a new proposal.';

  return (
    <Card
      label={`Action: ${commandTitle(command)}`}
      style={[styles.card, !!timeLeft && styles.open]}
    >
      <Beside aside={<RiskBadge risk={command.preview.risk} />}>
        <Text weight="semibold">{commandTitle(command)}</Text>
      </Beside>
      <CodeBlock code={command.preview.commandLine} />
      <Fact label="Target">{commandTarget(command)}</Fact>
      {timeLeft ? (
        <>
          <Fact label={STATUS_LOOKS.proposed.label}>
            expires in <Text mono>{timeLeft}</Text>
          </Fact>
          <Choice command={command} />
        </>
      ) : (
        <View role="status" style={styles.card}>
          <Beside aside={<Badge {...STATUS_LOOKS[status]} />}>
            <Text tone="inkSoft">Status</Text>
          </Beside>
          {outcome ? <Text tone="inkSoft">{outcome}</Text> : null}
        </View>
      )}
    </Card>
  );
}

function Choice({ command }: { command: Command }) {
  const styles = useStyles();
  const reject = useRejectCommand();
  const online = useOnline();
  const obstacle = useCommandObstacle(command);
  return (
    <>
      <View style={styles.buttons}>
        <Button
          label="Reject"
          busy={reject.isPending}
          disabled={!online}
          style={styles.reject}
          onPress={() => reject.mutate(command.id)}
        />
        <Button
          variant="primary"
          label="Review & approve"
          disabled={obstacle !== undefined}
          hint={obstacle}
          style={styles.review}
          onPress={() => reviewCommand(command.id)}
        />
      </View>
      {obstacle !== undefined && <Obstacle reason={obstacle} />}
      {reject.error && <Notice tone="bad">{reject.error.message}</Notice>}
    </>
  );
}

const useStyles = makeStyles((c) => ({
  card: { gap: space.sm },
  open: { borderColor: c.brand },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm, marginTop: space.xs },
  reject: { flexGrow: 1 },
  review: { flexGrow: 4 },
}));
