import type { Command } from '@pomona/protocol';
import { skipToken, useMutation, useQuery } from '@tanstack/react-query';
import { newest } from '@/lib/revisions';
import { api } from '@/services/api';
import { updateCached } from '@/services/liveCache';
import { queryClient } from '@/services/queryClient';

const commandKey = (id: string | undefined) => ['command', id];

export const useCommand = (id: string | undefined) =>
  useQuery({
    queryKey: commandKey(id),
    queryFn: id ? ({ signal }) => api('GET /commands/:id', { params: { id }, signal }) : skipToken,
  });

export const cachedCommand = (id: string) => queryClient.getQueryData<Command>(commandKey(id));

export const addCommand = (command: Command) =>
  queryClient.setQueryData(commandKey(command.id), command);

export const storeCommand = (command: Command) =>
  updateCached<Command>(commandKey(command.id), (held) => newest(held, command));

export const rejectCommand = async (id: string) =>
  storeCommand(await api('POST /commands/:id/cancel', { params: { id } }));

export const useRejectCommand = () => useMutation({ mutationFn: rejectCommand });
