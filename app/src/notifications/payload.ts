import { outputText, type PushMessage } from '@pomona/protocol';
import * as z from 'zod/mini';

const textOr = (fallback: string) => z.catch(outputText(500), fallback);

const message = z.object({ title: textOr('Pomona'), body: textOr(''), route: textOr('') });

/** Takes three strings from whatever arrived, and nothing else. */
export const readPayload = (payload: unknown): PushMessage | undefined =>
  message.safeParse(payload).data;
