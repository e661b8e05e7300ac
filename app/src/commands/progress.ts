import { hasEnded, type Command, type Timestamp } from '@pomona/protocol';

export type StepState = 'done' | 'active' | 'waiting' | 'failed';

export interface Step {
  label: string;
  state: StepState;
  at: Timestamp | null;
  note: string | null;
}

function awaited({ kind, status, machineName, progressMessage }: Command): string | null {
  if (status !== 'running') {
    return `Waiting for ${kind === 'wake' ? 'the relay' : machineName} to answer.`;
  }
  if (progressMessage) return progressMessage;
  if (kind === 'wake') return `Waiting for ${machineName} to wake.`;
  return kind === 'restart_machine' ? `Waiting for ${machineName} to come back.` : null;
}

/** The way of a confirmed command. Once it has ended, steps that it never reached are left out. */
export function stepsOf(command: Command): Step[] {
  const { status } = command;
  const way = [
    { label: 'Queued', at: command.confirmedAt, active: status === 'confirmed' },
    { label: 'Sent', at: command.sentAt ?? command.runningAt, active: status === 'sent' },
    { label: 'Running', at: command.runningAt, active: status === 'running' },
  ].map(({ label, at, active }): Step => {
    if (active) return { label, at, state: 'active', note: awaited(command) };
    return { label, at, state: at ? 'done' : 'waiting', note: null };
  });
  if (!hasEnded(status)) return [...way, { label: 'Done', state: 'waiting', at: null, note: null }];

  const end = { at: command.endedAt, note: command.resultMessage };
  return [
    ...way.filter(({ at }) => at),
    status === 'succeeded'
      ? { ...end, label: 'Done', state: 'done' }
      : { ...end, label: status === 'failed' ? 'Failed' : 'Expired', state: 'failed' },
  ];
}
