import pLimit from 'p-limit';
import { perServer } from '../context';
import { roomToPublish } from './cluster';

const SHARE_OF_POOL = 0.6;

/**
 * Where agents' work waits its turn. Each agent has one event here at most, and together they never
 * hold every connection, so neither a flood nor a whole fleet reconnecting keeps phones waiting.
 */
export const agentQueue = perServer((ctx) => {
  const limit = pLimit(Math.ceil(ctx.pool.options.max * SHARE_OF_POOL));
  return <Args extends unknown[], Result>(
    work: (...args: Args) => Promise<Result>,
    ...args: Args
  ) =>
    limit(async () => {
      await roomToPublish(ctx);
      return work(...args);
    });
});
