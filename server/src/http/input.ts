import { en } from 'zod/locales';
import * as z from 'zod/mini';
import { Refusal } from './refusal';

const { localeError } = en();

/** Words the mistakes for which a schema has no sentence of its own, naming the field. */
const describe: z.core.$ZodErrorMap = (issue) => {
  const described = localeError(issue);
  const text = typeof described === 'string' ? described : described?.message;
  return issue.path?.length ? `${z.core.toDotPath(issue.path)}: ${text}.` : `${text}.`;
};

/** Checks a body, query or event payload, and refuses it at its first mistake. */
export function checked<Output>(schema: z.ZodMiniType<Output>, input: unknown): Output {
  const result = schema.safeParse(input, { error: describe });
  if (result.success) return result.data;
  const [{ message = 'Invalid input.', path = [] } = {}] = result.error.issues;
  throw new Refusal('malformed', message, z.core.toDotPath(path) || undefined);
}
