import { MINUTE, SECOND } from '@pomona/protocol';
import type { Area } from '../area';
import { pruneDiskHistory } from './diskHistory';
import { receiveHeartbeat } from './heartbeat';
import { closeOrphanedLinks, watchOtherServers } from './links';
import { issuePairingCode, pairMachine, prunePairingCodes } from './pairing';
import { listMachines, showMachine, showOwnMachine } from './read';
import { noticeSilence } from './silence';
import { receiveSleep } from './sleep';
import { updateMachine } from './update';

export const fleetArea: Area = {
  routes: {
    'POST /pairing-codes': (ctx, { caller }) => issuePairingCode(ctx, caller.viewer.id),
    'POST /agent/pair': pairMachine,
    'GET /agent/me': showOwnMachine,
    'GET /machines': listMachines,
    'GET /machines/:id': showMachine,
    'PATCH /machines/:id': updateMachine,
  },
  agentEvents: { heartbeat: receiveHeartbeat, sleep: receiveSleep },
  start: closeOrphanedLinks,
  jobs: [
    { name: 'notice silent Macs', everyMs: SECOND, run: noticeSilence },
    { name: 'watch the other servers', everyMs: 3 * SECOND, run: watchOtherServers },
    { name: 'prune disk history', everyMs: 10 * MINUTE, run: pruneDiskHistory },
    { name: 'prune pairing codes', everyMs: 10 * MINUTE, run: prunePairingCodes },
  ],
};
