import { randomUUID } from 'node:crypto';
import * as z from 'zod/mini';
import { NoAnswer, type ModelReply, type ToolCall } from './chatModel';

const optionalValue = z.optional(z.unknown());
const namedCall = z.object({
  name: z.string(),
  arguments: optionalValue,
  parameters: optionalValue,
});

const message = z.object({
  content: z.nullish(z.union([z.string(), z.array(z.object({ text: z.optional(z.string()) }))])),
  tool_calls: z.nullish(z.array(z.object({ id: z.nullish(z.string()), function: namedCall }))),
});
const completion = z.object({ choices: z.array(z.object({ message })) });

// Some templates open the block in the prompt, and a reply that was cut short never closes it.
const THINKING = /^.*<\/think>|<think>.*$/gs;
const CALL_IN_TEXT = /<tool_call>(.*?)(?:<\/tool_call>|$)/gs;

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

/** Servers send arguments as JSON text, as an object, as empty text or not at all. */
export function readArguments(value: unknown): ToolCall['input'] {
  const parsed = typeof value === 'string' ? parseJson(value.trim() || '{}') : (value ?? {});
  return z.record(z.string(), z.unknown()).safeParse(parsed).data ?? null;
}

const toToolCall = (call: z.output<typeof namedCall>, id?: string | null): ToolCall => ({
  // Mistral's templates accept only nine letters and digits.
  id: id || randomUUID().slice(-9),
  name: call.name,
  input: readArguments(call.arguments ?? call.parameters),
});

function callWrittenAs(json: string): ToolCall[] {
  const { data } = namedCall.safeParse(parseJson(json));
  return data && (data.arguments ?? data.parameters) !== undefined ? [toToolCall(data)] : [];
}

/** Reads a chat completion as local servers really send it. */
export function readCompletion(body: unknown): ModelReply {
  const { content, tool_calls: listed } =
    completion.safeParse(body).data?.choices[0]?.message ?? {};
  if (content === undefined && !listed) {
    throw new NoAnswer(
      'The model’s server sent something other than a chat reply. Check that CHAT_URL is its OpenAI-compatible address.',
    );
  }
  const whole =
    typeof content === 'string' ? content : (content ?? []).map(({ text }) => text).join('');
  const spoken = whole.replace(THINKING, '').trim();
  const text = spoken.replace(CALL_IN_TEXT, '').trim();
  if (listed?.length)
    return { text, toolCalls: listed.map((call) => toToolCall(call.function, call.id)) };

  // A server that doesn't know a model's template leaves its calls in the text.
  const bare = callWrittenAs(spoken);
  if (bare.length > 0) return { text: '', toolCalls: bare };
  return {
    text,
    toolCalls: [...spoken.matchAll(CALL_IN_TEXT)].flatMap(([, json = '']) => callWrittenAs(json)),
  };
}
