export interface ToolSpec {
  name: string;
  description: string;
  /** A JSON Schema. */
  parameters: Record<string, unknown>;
}

export interface ToolCall {
  id: string;
  name: string;
  /** Null when the model wrote something other than a JSON object. */
  input: Record<string, unknown> | null;
}

export interface ModelReply {
  text: string;
  toolCalls: ToolCall[];
}

export type Turn =
  | { role: 'system' | 'user'; text: string }
  | { role: 'assistant'; text: string; toolCalls?: ToolCall[] }
  | { role: 'tool'; text: string; callId: string };

export interface ChatModel {
  reply(turns: Turn[], tools: ToolSpec[], signal: AbortSignal): Promise<ModelReply>;
}

/** Why a question got no answer, in words for the person who asked it. */
export class NoAnswer extends Error {}
