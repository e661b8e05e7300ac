import { readMe } from '../accounts/me';
import type { Context } from '../context';
import { visibleMachine } from '../fleet/access';
import { NoAnswer, type ToolCall, type Turn } from './chatModel';
import type { Inquiry } from './inquiry';
import { openingTurns } from './prompt';
import { ownThread } from './threads';
import { runTool, toolSpecs } from './tools';

const TOOL_ROUNDS = 5;
const CALLS_PER_ROUND = 4;

/** Characters of tool output after which the model must answer, so that a small context holds it all. */
const READING_ROOM = 6000;

const NOT_SET_UP =
  'Chat isn’t set up on this server. Set `CHAT_URL` to an OpenAI-compatible address, such as Ollama’s `http://127.0.0.1:11434/v1`, and `CHAT_MODEL` to a model that can call tools. Then restart the server.';

async function runRound(ctx: Context, inquiry: Inquiry, calls: ToolCall[], signal: AbortSignal) {
  // A model can think for a minute, in which the Mac, the thread or the asker's access may change.
  inquiry.asker = await readMe(ctx, inquiry.asker.id);
  const { machineId } = await ownThread(ctx, inquiry.asker, inquiry.threadId);
  inquiry.machine = await visibleMachine(ctx, inquiry.asker, machineId);
  const results: Turn[] = [];
  for (const call of calls) {
    signal.throwIfAborted();
    results.push({ role: 'tool', callId: call.id, text: await runTool(ctx, inquiry, call) });
  }
  return results;
}

/** Lets the model use its tools until it answers in words. */
export async function consultModel(
  ctx: Context,
  inquiry: Inquiry,
  signal: AbortSignal,
): Promise<string> {
  if (!ctx.chatModel) throw new NoAnswer(NOT_SET_UP);
  let turns = await openingTurns(ctx, inquiry);
  let room = READING_ROOM;
  for (let round = 0; ; round++) {
    const mayUseTools = round < TOOL_ROUNDS && room > 0;
    const { text, toolCalls } = await ctx.chatModel.reply(
      turns,
      mayUseTools ? toolSpecs : [],
      signal,
    );
    if (!mayUseTools || toolCalls.length === 0) {
      if (text.trim()) return text.trim();
      if (inquiry.proposal) return 'This action may help. Nothing runs until you approve it.';
      throw new NoAnswer(
        toolCalls.length > 0
          ? 'The model kept looking without reaching an answer. Try a narrower question.'
          : 'The model sent an empty answer.',
      );
    }
    const calls = toolCalls.slice(0, CALLS_PER_ROUND);
    const results = await runRound(ctx, inquiry, calls, signal);
    room -= results.reduce((length, result) => length + result.text.length, 0);
    turns = [...turns, { role: 'assistant', text, toolCalls: calls }, ...results];
  }
}
