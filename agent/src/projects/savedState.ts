import { PROJECT_STATES } from '@pomona/protocol';
import { join } from 'node:path';
import * as z from 'zod/mini';
import { readJsonFile, writeJsonFile } from '../system/jsonFile';

const savedState = z.object({
  /** Null once the project was stopped for a restart of the Mac: that boot is as good as over. */
  bootId: z.nullable(z.string()),
  state: z.enum(PROJECT_STATES),
  run: z.optional(
    z.object({ id: z.string(), pid: z.int().check(z.gte(2)), startedAt: z.string() }),
  ),
  lastExit: z.optional(z.object({ code: z.nullable(z.int()), at: z.string() })),
});

/** What the next agent needs to carry on with a project. */
export type SavedState = z.output<typeof savedState>;

const stateFile = (folder: string) => join(folder, 'state.json');

export const readSavedState = (folder: string) => readJsonFile(savedState, stateFile(folder));

export function saveState(folder: string, state: SavedState) {
  writeJsonFile(stateFile(folder), savedState.parse(state));
}
