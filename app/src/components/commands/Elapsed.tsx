import type { Command } from '@pomona/protocol';
import { Text } from '@/components/Text';
import { useTicking } from '@/lib/clock';
import { formatTimer } from '@/lib/time';

/** The time since Confirm. It stops when the command ends. */
export function Elapsed({ command: { confirmedAt, endedAt } }: { command: Command }) {
  const elapsed = useTicking(
    (now) =>
      confirmedAt && formatTimer((endedAt ? Date.parse(endedAt) : now) - Date.parse(confirmedAt)),
  );
  if (!elapsed) return null;
  return (
    <Text mono tone="inkSoft" role="timer">
      {elapsed}
    </Text>
  );
}
