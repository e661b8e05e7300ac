import { agentCommand, type AgentCommand, type CommandReport } from '@pomona/protocol';
import { messageOf } from '../system/errors';
import type { Action, CommandContext } from './action';
import type { Outcome, Step } from './journal';
import { PREPARE } from './prepare';
import { concludeRestart } from './restart';

const INTERRUPTED =
  'Interrupted: the agent stopped before this ended. It may be half done, or still going.';
const TOO_LATE = 'Nothing was run: the command reached the Mac too late.';

function describe({ kind, project, args }: AgentCommand) {
  const target = project ?? args.fix ?? args.pid ?? args.mac;
  return `“${kind.replace('_', ' ')}${target ? ` ${target}` : ''}”`;
}

/** Takes each confirmed command through claim, action and report: once at most, and never late. */
export function createCommandRunner(context: CommandContext) {
  const { journal, link, note, stopping } = context;

  async function claim(id: string, status: CommandReport['status']) {
    const ack = await link.deliver('command:status', { id, status });
    if (!ack?.ok || stopping.aborted) throw new Error(TOO_LATE);
  }

  async function claimAndAct(command: AgentCommand) {
    // Recorded first: once the server has accepted `running`, it never offers the command again.
    journal.record(command, { stage: 'claiming' });
    await claim(command.id, 'sent');
    const act = await PREPARE[command.kind](command, context);
    await claim(command.id, 'running');
    journal.record(command, { stage: 'running' });
    note('info', `Running the confirmed command ${describe(command)}.`);
    return act();
  }

  async function report(command: AgentCommand, outcome: Outcome) {
    const ack = await link.deliver('command:status', { id: command.id, ...outcome });
    if (ack && !stopping.aborted) journal.finish(command.id);
  }

  async function carryOut(command: AgentCommand, act: Action) {
    const outcome = await act().then<Outcome | undefined, Outcome>(
      (message) => (message === undefined ? undefined : { status: 'succeeded', message }),
      (error: unknown) => ({ status: 'failed', message: messageOf(error) }),
    );
    if (stopping.aborted) return;
    if (!outcome) return journal.finish(command.id);
    const { status, message } = outcome;
    note(status === 'failed' ? 'error' : 'info', `${describe(command)} ${status}. ${message}`);
    journal.record(command, { stage: 'reporting', outcome });
    await report(command, outcome);
  }

  function continueFrom(step: Step, command: AgentCommand) {
    switch (step.stage) {
      case 'claiming':
        return carryOut(command, () => claimAndAct(command));
      case 'running':
        return carryOut(command, () => Promise.reject(new Error(INTERRUPTED)));
      case 'restarting':
        return carryOut(command, () => concludeRestart(step.restart, context));
      case 'reporting':
        return report(command, step.outcome);
    }
  }

  function launch(step: Step, command: AgentCommand) {
    continueFrom(step, command).catch((error: unknown) => note('error', messageOf(error)));
  }

  return {
    /** Picks up whatever the agent before this one left unfinished. */
    recover() {
      for (const { step, command } of journal.unfinished()) launch(step, command);
    },
    receive(offered: AgentCommand) {
      const command = agentCommand.safeParse(offered).data;
      if (!command) {
        const message = 'This Mac’s agent does not understand the command. Update the agent.';
        void link.send('command:status', { id: offered.id, status: 'failed', message });
      } else if (!journal.knows(command.id) && !stopping.aborted) {
        launch({ stage: 'claiming' }, command);
      }
    },
  };
}
