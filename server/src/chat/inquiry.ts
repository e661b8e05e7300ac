import type { Command, Me } from '@pomona/protocol';
import type { MachineRow } from '../fleet/tables';
import type { TimeWriter } from './times';

/** One question, and what has been done so far to answer it. */
export interface Inquiry {
  threadId: string;
  /** Also tells this attempt from a later one in the same thread. */
  answerDueAt: Date;
  asker: Me;
  machine: MachineRow;
  writeTime: TimeWriter;
  /** What the answer rests on, such as "40 log lines". */
  sources: Set<string>;
  proposal: Command | null;
}

/** Whether the Mac itself can be asked. Otherwise the answer comes from what the server has stored. */
export const isReachable = ({ state, linkId }: MachineRow): boolean =>
  state === 'online' && linkId !== null;

/** The server writes this itself, because a model can't be relied on to. */
export function cachedNotice({ machine, writeTime }: Inquiry): string | null {
  if (isReachable(machine)) return null;
  const condition = machine.state === 'online' ? 'has lost its link' : `is ${machine.state}`;
  return `${machine.name} ${condition}, so this answer comes from its cached status as of ${writeTime(machine.lastSeenAt)}.`;
}

const inSeries = new Intl.ListFormat('en-GB');

export function describeSources({ machine, sources }: Inquiry): string | null {
  if (sources.size === 0) return null;
  return `Read ${inSeries.format(sources)} ${isReachable(machine) ? 'on' : 'cached for'} ${machine.name}`;
}
