import type { AgentCommand } from '@pomona/protocol';
import type { AgentContext } from '../context';
import type { Reporter } from '../fleet/reporter';
import type { Journal } from './journal';

export interface CommandContext extends AgentContext {
  journal: Journal;
  reporter: Reporter;
}

/**
 * Makes the change. It resolves to the message of its success, or to nothing when someone else
 * will end the command, and throws the message of its failure.
 */
export type Action = () => Promise<string | undefined>;

/** Checks a command against this Mac, changing nothing. It throws the reason for refusing. */
export type Prepare = (command: AgentCommand, context: CommandContext) => Action | Promise<Action>;

/** What runs is always the Mac's own line, and only while it is the one that Confirm showed. */
export function requireConfirmedLine(command: AgentCommand, ownLine: string) {
  if (command.commandLine === ownLine) return;
  throw new Error('Nothing was run: the command on this Mac is no longer the one you confirmed.');
}
