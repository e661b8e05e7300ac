import { eq } from 'drizzle-orm';
import type { Area } from '../area';
import { inBackground } from '../context';
import { storeLogs } from './store';
import { subscribeToLogs, unsubscribeFromLogs } from './subscribe';
import { logBatches } from './tables';
import {
  feedWatchers,
  noteWatchedElsewhere,
  renewWatches,
  resumeWatch,
  WATCH_RENEWAL,
} from './watchers';

export const logsArea: Area = {
  phoneEvents: { 'logs:subscribe': subscribeToLogs, 'logs:unsubscribe': unsubscribeFromLogs },
  agentEvents: { logs: storeLogs },
  reactions: {
    agentConnected: resumeWatch,
    projectRemoved: (ctx, { project }) =>
      ctx.db.delete(logBatches).where(eq(logBatches.sourceId, project.id)),
  },
  jobs: [{ name: 'renew log watches', everyMs: WATCH_RENEWAL, run: renewWatches }],
  start(ctx) {
    ctx.phones.on('logsStored', (id) => inBackground(ctx, () => feedWatchers(ctx, id)));
    ctx.phones.on('logsWatched', (ids) => noteWatchedElsewhere(ctx, ids));
  },
};
