import type { AgentQuery, QueryAck, QueryAnswer } from '@pomona/protocol';
import type { AgentContext } from '../context';
import { messageOf } from '../system/errors';
import { diskUsedPct } from '../system/vitals';

async function look(
  query: AgentQuery,
  { host, logs, supervisor }: AgentContext,
): Promise<QueryAnswer> {
  switch (query.kind) {
    case 'ports':
      return supervisor.describePorts();
    case 'processes':
      return supervisor.describeProcesses(query);
    case 'logs':
      return logs.search({ project: query.project, limit: query.limit, text: query.search });
    case 'disk': {
      const { disk } = await host.vitals();
      return { ...disk, usedPct: diskUsedPct(disk) };
    }
    default:
      throw new Error('This Mac’s agent does not understand the question. Update the agent.');
  }
}

/** Answers one of the server's questions. Nothing on the Mac changes. */
export const answerQuery = (query: AgentQuery, context: AgentContext) =>
  look(query, context).then<QueryAck, QueryAck>(
    (answer) => ({ ok: true, answer }),
    (error: unknown) => ({ ok: false, error: { code: 'not_possible', message: messageOf(error) } }),
  );
