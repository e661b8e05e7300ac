import { useQuery } from '@tanstack/react-query';
import type { Project } from '@pomona/protocol';
import { findInMachines } from '@/fleet/findInMachines';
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
    placeholderData: () => findInMachines('projects', id)[0],
  });

export const projectEvents: ServerHandlers = {
  'project:state': (project) =>
    updateCached<Project>(projectKey(project.id), (held) => newest(held, project)),
  'project:removed': ({ id }) => void queryClient.invalidateQueries({ queryKey: projectKey(id) }),
};
