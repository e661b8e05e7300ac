import type { Area } from '../area';

export const healthArea: Area = {
  routes: {
    async 'GET /health'({ pool }) {
      await pool.query('select 1');
    },
  },
};
