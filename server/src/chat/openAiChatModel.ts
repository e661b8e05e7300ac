import OpenAI, { APIConnectionError, APIError } from 'openai';
import type { ChatCompletionMessageParam } from 'openai/resources/chat/completions';
import type { Settings } from '../settings';
import { shortened } from '../text';
import { alternating } from './alternating';
import { NoAnswer, type ChatModel, type Turn } from './chatModel';
import { readCompletion } from './modelReply';

const QUOTED_ERROR_LENGTH = 200;

function toMessage(turn: Turn): ChatCompletionMessageParam {
  if (turn.role === 'tool') return { role: 'tool', tool_call_id: turn.callId, content: turn.text };
  if (turn.role !== 'assistant') return { role: turn.role, content: turn.text };
  return {
    role: 'assistant',
    content: turn.text,
    // Ollama refuses a history that repeats malformed arguments.
    tool_calls: turn.toolCalls?.map(({ id, name, input }) => ({
      id,
      type: 'function',
      function: { name, arguments: JSON.stringify(input ?? {}) },
    })),
  };
}

function explain(error: unknown, model: string): string {
  if (error instanceof APIConnectionError)
    return 'The model can’t be reached. Check that its server is running at CHAT_URL.';
  if (!(error instanceof APIError)) return 'The model’s reply broke off or couldn’t be read.';
  if (error.status === 401 || error.status === 403)
    return 'The model’s server refused the request. Check CHAT_API_KEY.';
  if (error.status === 404)
    return `The model “${model}” wasn’t found. Check CHAT_MODEL, and that CHAT_URL ends in /v1.`;
  if (error.status === 429) return 'The model is busy. Try again in a moment.';
  return `The model’s server failed: ${shortened(error.message, QUOTED_ERROR_LENGTH)}`;
}

/** Talks to the OpenAI-compatible server that the owner names, and to no other. */
export function openAiChatModel({ url, model, apiKey }: NonNullable<Settings['chat']>): ChatModel {
  const client = new OpenAI({
    baseURL: url,
    // The client insists on a key, which local servers have no use for.
    ...(apiKey ? { apiKey } : { apiKey: 'none', defaultHeaders: { Authorization: null } }),
    // Left out, these would be taken from the environment.
    organization: null,
    project: null,
    maxRetries: 0,
  });
  return {
    async reply(turns, tools, signal) {
      const functions = tools.map((tool) => ({ type: 'function' as const, function: tool }));
      const ask = (talk: Turn[]) =>
        client.chat.completions.create(
          { model, messages: talk.map(toMessage), tools: tools.length > 0 ? functions : undefined },
          { signal },
        );
      const body = await ask(turns)
        .catch((error: unknown) => {
          if (error instanceof APIError && error.message.includes('must alternate'))
            return ask(alternating(turns));
          throw error;
        })
        .catch((cause: unknown) => {
          throw new NoAnswer(explain(cause, model), { cause });
        });
      return readCompletion(body);
    },
  };
}
