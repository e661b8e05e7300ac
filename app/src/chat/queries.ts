import { useMutation, useQuery } from '@tanstack/react-query';
import type { ChatThread } from '@pomona/protocol';
import { useRef } from 'react';
import { toPage } from '@/lib/pages';
import { without } from '@/lib/revisions';
import { findInPages, updatePages, usePagedList } from '@/lib/usePagedList';
import { api } from '@/services/api';
import { queryClient } from '@/services/queryClient';
import { emit } from '@/services/socket';
import { chatKeys } from './events';

/** The id in the address of a conversation that has no question yet, and so no thread. */
export const NEW_THREAD = 'new';

export const useThreads = () =>
  usePagedList(chatKeys.threads, (before, signal) =>
    api('GET /threads', { query: { before }, signal }),
  );

export const useThread = (id: string) =>
  useQuery<ChatThread>({
    queryKey: chatKeys.thread(id),
    queryFn: ({ signal }) => api('GET /threads/:id', { params: { id }, signal }),
    placeholderData: () => findInPages<ChatThread>(chatKeys.threads, id)[0],
    enabled: id !== NEW_THREAD,
  });

export const useMessages = (id: string) =>
  usePagedList(chatKeys.messages(id), (before, signal) =>
    api('GET /threads/:id/messages', { params: { id }, query: { before }, signal }),
  );

/** Answers give times as this phone's clock shows them. */
const timeZone = () => Intl.DateTimeFormat().resolvedOptions().timeZone;

async function createThread(machineId: string): Promise<string> {
  const thread = await api('POST /threads', { body: { machineId } });
  queryClient.setQueryData(chatKeys.thread(thread.id), thread);
  queryClient.setQueryData(chatKeys.messages(thread.id), {
    pages: [toPage([])],
    pageParams: [null],
  });
  return thread.id;
}

/** Resolves to the thread's id once the server has stored the question. */
export function useAsk(id: string) {
  // A first question that fails and is sent again must not leave an empty thread behind.
  const created = useRef<string>(undefined);
  return useMutation({
    async mutationFn(question: { machineId: string; text: string }) {
      if (id === NEW_THREAD && !created.current) {
        created.current = await createThread(question.machineId);
      }
      const threadId = created.current ?? id;
      await emit('chat:ask', { threadId, ...question, timeZone: timeZone() });
      return threadId;
    },
  });
}

export const useRetry = (threadId: string) =>
  useMutation({
    mutationFn: () => emit('chat:retry', { threadId, timeZone: timeZone() }),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: chatKeys.allOf(threadId) }),
  });

export const useDeleteThread = () =>
  useMutation({
    mutationFn: (id: string) => api('DELETE /threads/:id', { params: { id } }),
    onSuccess(_reply, id) {
      updatePages<ChatThread>(chatKeys.threads, (pages) =>
        pages.map((page) => ({ ...page, records: without(page.records, id) })),
      );
      queryClient.removeQueries({ queryKey: chatKeys.allOf(id) });
    },
  });
