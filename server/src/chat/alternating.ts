import type { Turn } from './chatModel';

/**
 * The same talk as strict turns of user and assistant, which Mistral's and Gemma's templates demand.
 * A long thread's history opens with an answer, and a failed answer leaves two questions in a row.
 */
export function alternating(turns: Turn[]): Turn[] {
  return turns.flatMap((turn, index): Turn[] => {
    const before = turns[index - 1]?.role;
    if (turn.role === 'assistant' && before === 'system') {
      return [{ role: 'user', text: '(Earlier messages are left out.)' }, turn];
    }
    if (turn.role === 'user' && before === 'user') {
      return [{ role: 'assistant', text: '(No answer was given.)' }, turn];
    }
    return [turn];
  });
}
