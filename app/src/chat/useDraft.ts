import { useRef, useState } from 'react';
import { queryClient } from '@/services/queryClient';
import { chatKeys } from './events';

/**
 * A thread's unsent question. It is kept in the query cache, so that it outlives the app, belongs
 * to one user and goes when they sign out.
 */
export function useDraft(threadId: string) {
  const key = chatKeys.draft(threadId);
  const [draft, setDraft] = useState(() => queryClient.getQueryData<string>(key) ?? '');
  const latest = useRef(draft);

  function write(text: string) {
    latest.current = text;
    setDraft(text);
    queryClient.setQueryData(key, text);
  }

  /** Keeps whatever was typed while the question was on its way. */
  function forget(sent: string) {
    if (latest.current.startsWith(sent)) write(latest.current.slice(sent.length));
  }

  return { draft, write, forget };
}
