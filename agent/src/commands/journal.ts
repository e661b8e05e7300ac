import { rmSync } from 'node:fs';
import { join } from 'node:path';
import { agentCommand } from '@pomona/protocol';
import * as z from 'zod/mini';
import type { Note } from '../context';
import { messageOf } from '../system/errors';
import { readJsonFile, writeJsonFile } from '../system/jsonFile';

/** Far more than can be confirmed in the 60 s during which the server would accept a repeat. */
const REMEMBERED_IDS = 500;

const outcome = z.object({ status: z.enum(['succeeded', 'failed']), message: z.string() });
export type Outcome = z.output<typeof outcome>;

const restartRecord = z.object({
  bootId: z.string(),
  /** Those that were running, to start again however the restart ends. */
  projects: z.array(z.string()),
  beganAt: z.number(),
  /** When macOS was told to restart. */
  orderedAt: z.optional(z.number()),
});
export type RestartRecord = z.output<typeof restartRecord>;

const step = z.discriminatedUnion('stage', [
  z.object({ stage: z.literal('claiming') }),
  z.object({ stage: z.literal('running') }),
  z.object({ stage: z.literal('restarting'), restart: restartRecord }),
  z.object({ stage: z.literal('reporting'), outcome }),
]);
export type Step = z.output<typeof step>;

const journalFile = z.object({
  unfinished: z.array(z.object({ command: agentCommand, step })),
  finishedIds: z.array(z.string()),
});

export type Journal = ReturnType<typeof openJournal>;

/** Each command's last step, kept on disk so that none runs twice and no result is lost. */
export function openJournal(home: string, note: Note) {
  const path = join(home, 'journal.json');
  const saved = readJsonFile(journalFile, path);
  const unfinished = new Map(saved?.unfinished.map((entry) => [entry.command.id, entry]));
  let finishedIds = saved?.finishedIds ?? [];

  function save() {
    try {
      writeJsonFile(path, { unfinished: [...unfinished.values()], finishedIds });
      return true;
    } catch (error) {
      // A full disk must not block the fix that would clear it. No journal is safer than a stale
      // one, which could say that a command never ran: the server offers none again once it runs.
      rmSync(path, { force: true });
      note('warn', `Could not write the command journal: ${messageOf(error)}`);
      return false;
    }
  }

  return {
    unfinished: () => [...unfinished.values()],
    knows: (id: string) => unfinished.has(id) || finishedIds.includes(id),
    /** False when it could not be written to disk. */
    record(command: z.output<typeof agentCommand>, step: Step) {
      unfinished.set(command.id, { command, step });
      return save();
    },
    finish(id: string) {
      unfinished.delete(id);
      finishedIds = [...finishedIds, id].slice(-REMEMBERED_IDS);
      save();
    },
  };
}
