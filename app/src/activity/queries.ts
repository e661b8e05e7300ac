import type { Command } from '@pomona/protocol';
import { placeRecord } from '@/lib/pages';
import { updatePages, usePagedList } from '@/lib/usePagedList';
import { api } from '@/services/api';
import type { ServerHandlers } from '@/services/socket';

/** One Mac, one project or, with neither, the whole account. */
export interface ActivityScope {
  machineId?: string;
  projectId?: string;
}

const keyOf = (targetId = 'account') => ['activity', targetId];

export const useActivity = (scope: ActivityScope) =>
  usePagedList(keyOf(scope.projectId ?? scope.machineId), (before, signal) =>
    api('GET /commands', { query: { ...scope, before }, signal }),
  );

export const activityEvents: ServerHandlers = {
  'command:status': (command) => {
    const { machineId, projectId } = command;
    for (const key of [keyOf(), keyOf(machineId), ...(projectId ? [keyOf(projectId)] : [])]) {
      updatePages<Command>(key, (pages) => placeRecord(pages, command, (each) => each.createdAt));
    }
  },
};
