import type { ChatModel, ModelReply, ToolCall, Turn } from '@pomona/server/chat/chatModel';
import type { MachineSummary } from '@pomona/server/chat/prompt';
import { chooseScript } from './chat/chooseScript';

interface ToolOutput {
  items?: unknown[];
  error?: string;
}

const calling = (name: string, input: ToolCall['input']): ToolCall => ({ id: name, name, input });

function nextReply(turns: Turn[]): ModelReply {
  const mac = JSON.parse(turns[0]?.text.split('\n').at(-1) ?? '') as MachineSummary;
  const question = turns.findLast(({ role }) => role === 'user')?.text ?? '';
  const outputs = new Map(
    turns.flatMap((turn) =>
      turn.role === 'tool' ? [[turn.callId, JSON.parse(turn.text) as ToolOutput]] : [],
    ),
  );

  const script = chooseScript(question, mac);
  const unread = Object.entries(script.reads).filter(([name]) => !outputs.has(name));
  if (unread.length > 0)
    return { text: '', toolCalls: unread.map(([name, input]) => calling(name, input)) };

  const readings = Object.fromEntries([...outputs].map(([name, { items }]) => [name, items]));
  const { text, action } = script.conclude(readings);
  if (!action) return { text, toolCalls: [] };

  const proposed = outputs.get('propose_command');
  if (!proposed) return { text: '', toolCalls: [calling('propose_command', action.command)] };
  const closing = proposed.error
    ? `I can’t propose an action for you: ${proposed.error}`
    : action.reason;
  return { text: `${text}\n\n${closing}`, toolCalls: [] };
}

/** Stands in for a language model. It picks a script by keyword, and reads the Mac with the real tools. */
export const scriptedChatModel: ChatModel = { reply: async (turns) => nextReply(turns) };
