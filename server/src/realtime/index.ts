import { SECOND } from '@pomona/protocol';
import type { Area } from '../area';
import { recheckPhones } from './phones';

export const realtimeArea: Area = {
  jobs: [
    {
      name: 'end expired sign-ins’ sockets',
      everyMs: 30 * SECOND,
      run: (ctx) => recheckPhones(ctx),
    },
  ],
};
