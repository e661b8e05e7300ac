import * as z from 'zod/mini';
import { exactText, idField, typedText, type Timestamp } from './fields';
import { LIMITS } from './limits';

export interface ChatThread {
  id: string;
  userId: string;
  machineId: string;
  title: string;
  updatedAt: Timestamp;
  /** The start of the latest message. */
  lastMessage: string | null;
  /** True while a question waits for its answer. */
  answering: boolean;
}

export interface ChatMessage {
  id: string;
  threadId: string;
  role: 'user' | 'assistant';
  text: string;
  proposedCommandId: string | null;
  createdAt: Timestamp;
  /** Rises with each message: the order to show them in. */
  seq: number;
  /** What an answer rests on, such as "Read project status and 40 log lines on Studio". */
  evidence: string | null;
  /** True when the text says why there is no answer. The question can be retried. */
  failed: boolean;
}

/** What is being read for an answer right now. */
export interface ChatProgress {
  threadId: string;
  text: string;
}

export const newThreadBody = z.object({ machineId: idField });

/** The phone's IANA time zone, in which the answer gives its times. */
const timeZone = z.optional(exactText(64));

export const chatQuestion = z.object({
  threadId: idField,
  machineId: idField,
  text: typedText(LIMITS.chatMessage, 'Type a question.'),
  timeZone,
});

/** Asks the thread's last question again. */
export const chatRetry = z.object({ threadId: idField, timeZone });
