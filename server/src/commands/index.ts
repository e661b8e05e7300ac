import { SECOND } from '@pomona/protocol';
import type { Area } from '../area';
import { cancelCommand } from './cancel';
import { confirmCommand } from './confirm';
import { enforceDeadlines } from './deadlines';
import { deliverWaiting, RESEND_INTERVAL, resendUnclaimed } from './delivery';
import { followHeartbeat } from './presence';
import { proposeCommand } from './propose';
import { listCommands, showCommand } from './read';
import { receiveReport } from './report';
import { reportHeldSilence } from './restart';

export const commandsArea: Area = {
  routes: {
    'POST /commands': (ctx, { caller, body }) =>
      proposeCommand(ctx, caller.viewer, body, body.alertId ? 'alert' : 'manual'),
    'POST /commands/:id/confirm': confirmCommand,
    'POST /commands/:id/cancel': cancelCommand,
    'GET /commands': listCommands,
    'GET /commands/:id': showCommand,
  },
  agentEvents: { 'command:status': receiveReport },
  reactions: {
    agentConnected: deliverWaiting,
    machineReported: followHeartbeat,
    commandEnded: reportHeldSilence,
  },
  jobs: [
    { name: 'enforce command deadlines', everyMs: SECOND, run: enforceDeadlines },
    { name: 'resend unclaimed commands', everyMs: RESEND_INTERVAL, run: resendUnclaimed },
  ],
};
