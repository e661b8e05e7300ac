import { SECOND } from '@pomona/protocol';
import type { Area } from '../area';
import { endAbandonedWaits } from './answer';
import { askQuestion, retryQuestion } from './ask';
import { listMessages } from './messages';
import { createThread, deleteThread, listThreads, ownThread, toThread } from './threads';

export const chatArea: Area = {
  routes: {
    'POST /threads': createThread,
    'GET /threads': listThreads,
    'GET /threads/:id': async (ctx, { caller, params }) =>
      toThread(await ownThread(ctx, caller.viewer, params.id)),
    'DELETE /threads/:id': deleteThread,
    'GET /threads/:id/messages': listMessages,
  },
  phoneEvents: { 'chat:ask': askQuestion, 'chat:retry': retryQuestion },
  jobs: [{ name: 'end abandoned questions', everyMs: 10 * SECOND, run: endAbandonedWaits }],
};
