import type { Command } from '@pomona/protocol';
import { reviewCommand } from '@/commands/review';
import { commandTitle, SOURCES, statusTitle } from '@/commands/wording';
import { Icon } from '@/components/Icon';
import { Row } from '@/components/Row';
import { Text } from '@/components/Text';
import { useTicking } from '@/lib/clock';
import { formatClock, formatMoment } from '@/lib/time';
import { useUser } from '@/stores/session';
import { STATUS_LOOKS } from './statusLooks';

interface Props {
  command: Command;
  /** Leaves the confirming device and a good result to the sheet that the row opens. */
  brief?: boolean;
  /** A label above the row names its day. */
  underDay?: boolean;
}

export function ActivityRow({ command, brief, underDay }: Props) {
  const { status, source, createdAt, confirmedFrom } = command;
  const { label, icon, tone } = STATUS_LOOKS[status];
  const user = useUser();
  const moment = useTicking((now) =>
    underDay ? formatClock(createdAt) : formatMoment(createdAt, now),
  );
  const facts = [
    // Only chat has a Reject button; everywhere else it is Cancel.
    status === 'rejected' && source !== 'chat' ? 'Cancelled' : !command.confirmedAt && label,
    command.requestedBy === user.id ? 'You' : command.requestedByName,
    source !== 'manual' && SOURCES[source],
    moment,
  ];
  const failed = status === 'failed';
  const result = command.confirmedAt && command.resultMessage?.split('\n')[0];

  return (
    <Row
      leading={<Icon name={icon} tone={tone} size={20} />}
      title={command.confirmedAt ? statusTitle(command) : commandTitle(command)}
      subtitle={
        <>
          {facts.filter(Boolean).join(' · ')}
          {!brief && confirmedFrom ? `\nConfirmed from ${confirmedFrom}` : null}
          {result && (failed || !brief) ? (
            <Text tone={failed ? 'bad' : 'ink'}>{`\n${result}`}</Text>
          ) : null}
        </>
      }
      chevron={false}
      onPress={() => reviewCommand(command.id)}
    />
  );
}
