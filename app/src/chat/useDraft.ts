import { useRef, useState } from 'react';
import { queryClient } from '@/services/queryClient';
import { chatKeys } from './events';

/**
 * A thread's unsent question. It is kept in the query cache, so that it outlives the app, belongs
 * to one user and goes when they sign out.
 */
export function useDraft(threadId: string) {
  const [draft, setDraft] = useState(
    () => queryClient.getQueryData<string>(chatKeys.draft(threadId)) ?? '',
  );
  const latest = useRef(draft);

  function write(text: string, id = threadId) {
    latest.current = text;
    setDraft(text);
    queryClient.setQueryData(chatKeys.draft(id), text);
  }

  /** Whatever else was typed stays, with the thread that the question went to. */
  function forget(sent: string, sentTo: string) {
    const typed = latest.current;
    write('');
    write(typed.startsWith(sent) ? typed.slice(sent.length) : typed, sentTo);
  }

  return { draft, write, forget };
}
