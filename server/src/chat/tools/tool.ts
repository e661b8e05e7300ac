import * as z from 'zod/mini';
import type { Context } from '../../context';
import { checked } from '../../http/input';
import type { ToolSpec } from '../chatModel';
import type { Inquiry } from '../inquiry';

export interface ToolResult {
  /** The most useful first: those that don't fit are left off the end. */
  items: unknown[];
  /** True for a log, which reads oldest first and is cut from the front. */
  keepsLast?: boolean;
  /** Names what was read, given how many items the model got. */
  source?: (count: number) => string;
}

interface Definition<Input extends z.ZodMiniObject> {
  name: string;
  description: string;
  input: Input;
  /** Shown on the phone while it runs, such as "Reading logs". */
  activity: string;
  run(ctx: Context, inquiry: Inquiry, input: z.output<Input>): Promise<ToolResult> | ToolResult;
}

export interface Tool {
  spec: ToolSpec;
  activity: string;
  /** Throws a `Refusal`, which the model is told. */
  run(
    ctx: Context,
    inquiry: Inquiry,
    input: Record<string, unknown>,
  ): Promise<ToolResult> | ToolResult;
}

/** Small models write null or "" for an argument that they mean to leave out. */
export const withoutBlanks = (input: Record<string, unknown>) =>
  Object.fromEntries(Object.entries(input).filter(([, value]) => value !== null && value !== ''));

export function defineTool<Input extends z.ZodMiniObject>({
  name,
  description,
  input,
  activity,
  run,
}: Definition<Input>): Tool {
  const { type, properties, required } = z.toJSONSchema(input);
  return {
    spec: { name, description, parameters: { type, properties, required } },
    activity,
    run: (ctx, inquiry, given) =>
      run(ctx, inquiry, checked(input, withoutBlanks(given)) as z.output<Input>),
  };
}
