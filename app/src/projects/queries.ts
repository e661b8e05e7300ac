import { useQuery } from '@tanstack/react-query';
import type { MachineDetail, Project } from '@pomona/protocol';
import { DETAILS_KEY } from '@/fleet/queries';
import { newest } from '@/lib/revisions';
import { api } from '@/services/api';
import { updateCached } from '@/services/liveCache';
import { queryClient } from '@/services/queryClient';
import type { ServerHandlers } from '@/services/socket';

const projectKey = (id: string) => ['project', id];

export const useProject = (id: string) =>
  useQuery<Project>({
    queryKey: projectKey(id),
    queryFn: ({ signal }) => api('GET /projects/:id', { params: { id }, signal }),
    // The Mac's screen has listed it, so it opens at once, and offline.
    placeholderData: () =>
      queryClient
        .getQueriesData<MachineDetail>({ queryKey: DETAILS_KEY })
        .flatMap(([, machine]) => machine?.projects ?? [])
        .find((project) => project.id === id),
  });

export const projectEvents: ServerHandlers = {
  'project:state': (project) =>
    updateCached<Project>(projectKey(project.id), (held) => newest(held, project)),
  'project:removed': ({ id }) => void queryClient.invalidateQueries({ queryKey: projectKey(id) }),
};
