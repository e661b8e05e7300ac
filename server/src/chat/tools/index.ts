import type { Context } from '../../context';
import { Refusal } from '../../http/refusal';
import { publishToUser } from '../../realtime/publish';
import { shortened } from '../../text';
import type { ToolCall } from '../chatModel';
import type { Inquiry } from '../inquiry';
import { proposeTool } from './propose';
import { readTools } from './reads';
import type { ToolResult } from './tool';

/** In characters. */
const OUTPUT_LENGTH = 2400;
const ERROR_LENGTH = 300;

const tools = [...readTools, proposeTool];

export const toolSpecs = tools.map(({ spec }) => spec);

/** Leaves out whole items, so that the model never reads half a record. */
function itemsThatFit({ items, keepsLast }: ToolResult): unknown[] {
  let room = OUTPUT_LENGTH;
  const fits = (item: unknown) => (room -= JSON.stringify(item).length + 1) >= 0;
  return keepsLast ? items.toReversed().filter(fits).reverse() : items.filter(fits);
}

async function run(ctx: Context, inquiry: Inquiry, { name, input }: ToolCall) {
  const tool = tools.find(({ spec }) => spec.name === name);
  if (!tool) throw new Refusal('not_found', 'There is no such tool.');
  if (!input) throw new Refusal('malformed', 'The arguments must be a JSON object.');

  const { asker, threadId, machine } = inquiry;
  publishToUser(ctx, asker.id, 'chat:progress', {
    threadId,
    text: `${tool.activity} on ${machine.name}`,
  });
  const result = await tool.run(ctx, inquiry, input);
  const items = itemsThatFit(result);
  if (result.source) inquiry.sources.add(result.source(items.length));
  return { items, leftOut: result.items.length - items.length || undefined };
}

/** Returns JSON for the model: `{items}`, or `{error}` for a mistake that it may correct. */
export async function runTool(ctx: Context, inquiry: Inquiry, call: ToolCall): Promise<string> {
  const output = await run(ctx, inquiry, call).catch((error: unknown) => {
    if (error instanceof Refusal) return { error: shortened(error.message, ERROR_LENGTH) };
    throw error;
  });
  return JSON.stringify(output, (_key, value: unknown) => value ?? undefined);
}
