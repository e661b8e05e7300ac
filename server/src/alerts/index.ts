import { SECOND } from '@pomona/protocol';
import { eq } from 'drizzle-orm';
import type { Area } from '../area';
import { acknowledgeAlert } from './acknowledge';
import { matchConditions } from './conditions';
import { addLateLines, followProject, resolveCrash, resolveRecovered } from './crash';
import { changeAlerts } from './lifecycle';
import { countOpenAlerts, listAlerts, visibleAlert } from './queries';
import { alerts } from './tables';
import { raiseUnreachable, resolveUnreachable } from './unreachable';

export const alertsArea: Area = {
  routes: {
    'GET /alerts': listAlerts,
    'GET /alerts/:id': (ctx, { caller, params }) => visibleAlert(ctx, caller.viewer, params.id),
    'PATCH /alerts/:id': acknowledgeAlert,
    'GET /alert-counts': countOpenAlerts,
  },
  reactions: {
    async machineReported(ctx, { machine, previous }) {
      if (previous.state === 'unreachable') await resolveUnreachable(ctx, machine.id);
      await matchConditions(ctx, machine, previous);
    },
    machineSilent: raiseUnreachable,
    machineFoundAsleep: (ctx, { machine }) => resolveUnreachable(ctx, machine.id),
    projectChanged: followProject,
    projectRemoved: resolveCrash,
    crashedProjectLogged: addLateLines,
    async commandProposed(ctx, { command: { id, alertId } }) {
      if (alertId) await changeAlerts(ctx, eq(alerts.id, alertId), { suggestedCommandId: id });
    },
  },
  jobs: [{ name: 'resolve recovered crashes', everyMs: 2 * SECOND, run: resolveRecovered }],
};
