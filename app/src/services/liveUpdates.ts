import { onlineManager } from '@tanstack/react-query';
import { activityEvents } from '@/activity/queries';
import { alertEvents } from '@/alerts/events';
import { chatEvents } from '@/chat/events';
import { commandEvents } from '@/commands/events';
import { fleetEvents, watchFleet } from '@/fleet/events';
import { syncClock } from '@/lib/clock';
import { projectEvents } from '@/projects/queries';
import { useConnection } from '@/stores/connection';
import { setUser } from '@/stores/session';
import { api } from './api';
import { onReturnFromBackground } from './foreground';
import { onNetworkChange } from './network';
import { queryClient } from './queryClient';
import { listen, openSocket, reconnect, type ServerHandlers } from './socket';

const catchUp: ServerHandlers = {
  // Events are not replayed, so whatever is on screen is read again after each gap.
  connect() {
    void queryClient.invalidateQueries();
    // If this fails the link is down again, and the next connect repeats it.
    api('GET /me').then(setUser, () => undefined);
  },
  'server:time': (now) => syncClock(Date.parse(now)),
  'me:changed'(me) {
    setUser(me);
    void queryClient.invalidateQueries();
  },
};

const areaEvents: ServerHandlers[] = [
  catchUp,
  fleetEvents,
  projectEvents,
  commandEvents,
  activityEvents,
  alertEvents,
  chatEvents,
];

// The socket alone says whether the server can be reached, not the browser's online events.
onlineManager.setEventListener(() => undefined);

/** Keeps the cache true for as long as one sign-in lasts. */
export function startLiveUpdates(serverUrl: string, token: string): () => void {
  // Reads wait for the socket, so that no change can fall between a reply and the first event.
  onlineManager.setOnline(false);
  const stops = [
    // What the system says about the network is only a reason to try the server again.
    onNetworkChange(reconnect),
    onReturnFromBackground(reconnect),
    useConnection.subscribe(({ status }) => onlineManager.setOnline(status === 'live')),
    ...areaEvents.map(listen),
    watchFleet(),
    openSocket(serverUrl, token),
  ];
  return () => {
    stops.forEach((stop) => stop());
    onlineManager.setOnline(true);
  };
}
