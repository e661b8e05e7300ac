import { SECOND } from '@pomona/protocol';
import type { Area } from '../area';
import { mailChannel } from './criticalMail';
import { deliverDue, queueDeliveries } from './deliveries';
import { saveDeviceToken, sendTestPush } from './deviceTokens';
import { pushChannel } from './push';

const channels = [pushChannel, mailChannel];

export const notificationsArea: Area = {
  routes: {
    'PUT /device-tokens': saveDeviceToken,
    'POST /device-tokens/test': sendTestPush,
  },
  reactions: {
    async alertRaised(ctx, { alert, ownerId }) {
      for (const channel of channels) await queueDeliveries(ctx, channel, { ...alert, ownerId });
    },
  },
  jobs: channels.map((channel) => ({
    name: `retry ${channel.name} notifications`,
    everyMs: 5 * SECOND,
    run: (ctx) => deliverDue(ctx, channel),
  })),
};
