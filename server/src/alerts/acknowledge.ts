import { accessTo, mayOperate, MESSAGES } from '@pomona/protocol';
import { and, eq } from 'drizzle-orm';
import { visibleMachine } from '../fleet/access';
import { Refusal } from '../http/refusal';
import type { RouteHandler } from '../http/routes';
import { changeAlerts } from './lifecycle';
import { visibleAlert } from './queries';
import { alerts } from './tables';

/** It takes the alert off the whole team's open list, so it needs the right to operate the Mac. */
export const acknowledgeAlert: RouteHandler<'PATCH /alerts/:id'> = async (
  ctx,
  { caller: { viewer }, params },
) => {
  const { id, machineId } = await visibleAlert(ctx, viewer, params.id);
  const machine = await visibleMachine(ctx, viewer, machineId);
  if (!mayOperate(accessTo(viewer, machine))) throw new Refusal('read_only', MESSAGES.readOnly);

  const [acknowledged] = await changeAlerts(
    ctx,
    and(eq(alerts.id, id), eq(alerts.status, 'open')),
    {
      status: 'acknowledged',
      acknowledgedByName: viewer.displayName,
    },
  );
  const alert = acknowledged ?? (await visibleAlert(ctx, viewer, id));
  if (alert.status === 'resolved')
    throw new Refusal('not_possible', 'This alert is already resolved.');
  return alert;
};
