import type { Alert } from '@pomona/protocol';
import { placeRecord } from '@/lib/pages';
import { newest } from '@/lib/revisions';
import { updatePages } from '@/lib/usePagedList';
import { updateCached } from '@/services/liveCache';
import { queryClient } from '@/services/queryClient';
import type { ServerHandlers } from '@/services/socket';

export const alertKeys = {
  lists: ['alerts', 'list'],
  counts: ['alerts', 'counts'],
  one: (id: string) => ['alerts', 'one', id],
};

const RECOUNT_DELAY_MS = 150;
let recount: ReturnType<typeof setTimeout> | undefined;

/** An outage raises an alert for every Mac at once; one request counts them all. */
function recountSoon() {
  recount ??= setTimeout(() => {
    recount = undefined;
    void queryClient.invalidateQueries({ queryKey: alertKeys.counts });
  }, RECOUNT_DELAY_MS);
}

/**
 * Every list takes the alert whatever its status, and the screen shows those that belong. A list
 * that dropped a resolved alert would let an older event, arriving late, bring it back.
 */
export function storeAlert(alert: Alert) {
  updatePages<Alert>(alertKeys.lists, (pages) =>
    placeRecord(pages, alert, ({ raisedAt }) => raisedAt),
  );
  updateCached<Alert>(alertKeys.one(alert.id), (held) => newest(held, alert));
  recountSoon();
}

export const alertEvents: ServerHandlers = { 'alert:new': storeAlert };
