import * as z from 'zod/mini';
import { codeOf, messageOf } from '../system/errors';
import { parseJson } from '../system/jsonFile';

const TIMEOUT_MS = 15_000;

const errorReply = z.object({ error: z.object({ code: z.string(), message: z.string() }) });

interface Request<Reply> {
  url: URL;
  reply: z.ZodMiniType<Reply>;
  token?: string;
  /** Makes it a POST. */
  body?: object;
}

/** Throws an error fit to print. When the server refused, it carries the server's `code`. */
export async function request<Reply>({ url, reply, token, body }: Request<Reply>): Promise<Reply> {
  const response = await fetch(url, {
    method: body ? 'POST' : 'GET',
    headers: {
      'content-type': 'application/json',
      ...(token && { authorization: `Bearer ${token}` }),
    },
    body: body && JSON.stringify(body),
    // A redirect could lead a code or token away from the address that was checked.
    redirect: 'manual',
    signal: AbortSignal.timeout(TIMEOUT_MS),
  }).catch((error: Error) => {
    const cause = error.cause ?? error;
    throw new Error(`Could not reach ${url.origin} (${messageOf(cause) || codeOf(cause)}).`);
  });
  const text = await response.text();
  const answer = response.ok ? parseJson(reply, text) : undefined;
  if (answer) return answer;
  const refusal = parseJson(errorReply, text)?.error;
  if (refusal) throw Object.assign(new Error(refusal.message), { code: refusal.code });
  throw new Error(`${url.origin} did not answer like a Pomona server (HTTP ${response.status}).`);
}
