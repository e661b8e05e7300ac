import { recentAlerts } from '../alerts/queries';
import type { RouteHandler } from '../http/routes';
import { projectsOf } from '../projects/read';
import { toProject } from '../projects/record';
import { visibleMachine, visibleMachines } from './access';
import { diskHistory } from './diskHistory';
import { toMachine } from './record';
import { machines } from './tables';

export const listMachines: RouteHandler<'GET /machines'> = async (ctx, { caller }) => {
  const rows = await ctx.db
    .select()
    .from(machines)
    .where(visibleMachines(caller.viewer))
    .orderBy(machines.name, machines.id);
  return rows.map(toMachine);
};

export const showMachine: RouteHandler<'GET /machines/:id'> = async (ctx, { caller, params }) => {
  const machine = await visibleMachine(ctx, caller.viewer, params.id);
  const [projects, alerts, samples] = await Promise.all([
    projectsOf(ctx, machine.id),
    recentAlerts(ctx, machine.id),
    diskHistory(ctx, machine),
  ]);
  return {
    ...toMachine(machine),
    projects: projects.map(toProject),
    recentAlerts: alerts,
    diskHistory: samples,
  };
};

export const showOwnMachine: RouteHandler<'GET /agent/me'> = (_ctx, { caller }) => ({
  machineId: caller.machineId,
  name: caller.name,
  connected: caller.linkId !== null,
});
