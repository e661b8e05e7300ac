import type { LogLevel } from '@pomona/protocol';
import type { Clock } from './clock';
import type { ConfigWatcher } from './config/watchConfig';
import type { Host, Identity } from './host';
import type { Link } from './link/link';
import type { LogBook } from './logs/logBook';
import type { Supervisor } from './projects/supervisor';

/** Writes a line in the Mac's own log. */
export type Note = (level: LogLevel, text: string) => void;

/** The parts of a running agent that its reports, commands and queries work with. */
export interface AgentContext {
  home: string;
  host: Host;
  identity: Identity;
  clock: Clock;
  config: ConfigWatcher;
  logs: LogBook;
  supervisor: Supervisor;
  link: Link;
  note: Note;
  serverUrl(): string;
  /** Aborts when the agent stops. What is unfinished then is left to the next agent's recovery. */
  stopping: AbortSignal;
}
