import type { Context } from './context';
import type { Reactions } from './events';
import type { RouteHandlers } from './http/routes';
import type { Job } from './jobs';
import type { AgentHandlers } from './realtime/agents';
import type { PhoneHandlers } from './realtime/phones';

/** All that one part of the product adds to the server. */
export interface Area {
  routes?: RouteHandlers;
  phoneEvents?: PhoneHandlers;
  agentEvents?: AgentHandlers;
  reactions?: Reactions;
  jobs?: Job[];
  /** Runs once, after the migrations. */
  start?(ctx: Context): Promise<unknown> | void;
}
