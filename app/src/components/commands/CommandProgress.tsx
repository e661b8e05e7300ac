import { isInFlight, type Command } from '@pomona/protocol';
import { useState } from 'react';
import { View } from 'react-native';
import { useAttempts } from '@/commands/attempts';
import { stepsOf } from '@/commands/progress';
import { closeReview } from '@/commands/review';
import { CONFIRM_WITHDRAWN } from '@/commands/wording';
import { Button } from '@/components/Button';
import { CodeBlock } from '@/components/CodeBlock';
import { Notice } from '@/components/Notice';
import { Text } from '@/components/Text';
import { useMachine } from '@/fleet/queries';
import { formatDuration } from '@/lib/time';
import { useTimeout } from '@/lib/useTimeout';
import { useOnline } from '@/stores/connection';
import { Steps } from './Steps';

const DOUBLE_TAP_MS = 400;

/** A command once it is decided: on its way, ended, or never run. */
export function CommandProgress({ command }: { command: Command }) {
  // Close takes the place of Confirm, where the second half of a double tap comes down.
  const [settled, setSettled] = useState(false);
  useTimeout(true, DOUBLE_TAP_MS, () => setSettled(true));
  return (
    <>
      <CodeBlock code={command.preview.commandLine} />
      {command.confirmedAt ? <Steps steps={stepsOf(command)} /> : <NeverRan command={command} />}
      {isInFlight(command.status) && <WhileWaiting command={command} />}
      <View style={{ pointerEvents: settled ? 'auto' : 'none' }}>
        <Button label="Close" onPress={closeReview} />
      </View>
    </>
  );
}

function NeverRan({ command: { id, status, resultMessage } }: { command: Command }) {
  const stage = useAttempts((attempts) => attempts[id]?.stage);
  if (stage === 'withdrawn' || stage === 'unanswered') {
    return <Notice tone="warn">{CONFIRM_WITHDRAWN}</Notice>;
  }
  const cause = status === 'expired' ? 'It expired before it was confirmed.' : 'It was cancelled.';
  return <Notice tone="inkSoft">{`${resultMessage ?? cause} Nothing ran.`}</Notice>;
}

function WhileWaiting({ command }: { command: Command }) {
  const lastRestartSec = useMachine(command.machineId)?.lastRestartSec;
  if (!useOnline()) {
    return (
      <Notice tone="warn" icon="cloud-offline">
        The server is out of reach. This carries on without the app, which catches up when it can.
      </Notice>
    );
  }
  const precedent =
    command.kind === 'restart_machine' && lastRestartSec
      ? `The last restart took ${formatDuration(lastRestartSec)}. `
      : '';
  return <Text tone="inkSoft">{`${precedent}You can close this; Fleet keeps track.`}</Text>;
}
