import type { Command } from '@pomona/protocol';
import { describeOutcome, describeRequester } from '@/activity/wording';
import { reviewCommand } from '@/commands/review';
import { Icon } from '@/components/Icon';
import { Row } from '@/components/Row';
import { Text } from '@/components/Text';
import { useTicking } from '@/lib/clock';
import { formatMoment } from '@/lib/time';
import { useUser } from '@/stores/session';
import { STATUS_LOOKS } from './statusLooks';

interface Props {
  command: Command;
  /** Leaves the confirming device and a good result to the sheet that the row opens. */
  brief?: boolean;
}

export function ActivityRow({ command, brief }: Props) {
  const { status, confirmedFrom } = command;
  const { icon, tone } = STATUS_LOOKS[status];
  const requester = describeRequester(command, useUser()?.id);
  const moment = useTicking((now) => formatMoment(command.createdAt, now));
  const failed = status === 'failed';
  const result = command.confirmedAt && command.resultMessage?.split('\n')[0];

  return (
    <Row
      leading={<Icon name={icon} tone={tone} size={20} />}
      title={describeOutcome(command)}
      subtitle={
        <>
          {`${requester} · ${moment}`}
          {!brief && confirmedFrom ? `\nConfirmed on ${confirmedFrom}` : null}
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
