import type { ChatMessage, ChatThread } from '@pomona/protocol';
import { create } from 'zustand';
import { placeRecord } from '@/lib/pages';
import { speak } from '@/lib/speech';
import { updatePages } from '@/lib/usePagedList';
import { updateCached } from '@/services/liveCache';
import { queryClient } from '@/services/queryClient';
import type { ServerHandlers } from '@/services/socket';
import { plainText } from './markdown';

export const chatKeys = {
  threads: ['chat', 'threads'],
  thread: (id: string) => ['chat', id, 'thread'],
  messages: (id: string) => ['chat', id, 'messages'],
  draft: (id: string) => ['chat', id, 'draft'],
  allOf: (id: string) => ['chat', id],
};

/** What is being read for an answer right now, by thread. */
export const useChatProgress = create<Record<string, string | undefined>>(() => ({}));

export const chatEvents: ServerHandlers = {
  'chat:progress': ({ threadId, text }) => useChatProgress.setState({ [threadId]: text }),

  'chat:message': (message) => {
    const { threadId, role } = message;
    useChatProgress.setState({ [threadId]: undefined });
    if (role === 'assistant') speak(plainText(message.text));
    updatePages<ChatMessage>(chatKeys.messages(threadId), (pages) =>
      placeRecord(pages, message, ({ seq }) => seq),
    );
    updateCached<ChatThread>(chatKeys.thread(threadId), (thread) => ({
      ...thread,
      answering: role === 'user',
    }));
    // The server words a thread's title and preview, so they are fetched rather than guessed.
    for (const queryKey of [chatKeys.threads, chatKeys.thread(threadId)]) {
      void queryClient.invalidateQueries({ queryKey });
    }
  },
};
