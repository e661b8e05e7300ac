import type {
  Command,
  ErrorBody,
  Me,
  RouteInput,
  RouteName,
  RouteReply,
  ServerToPhone,
  SignedIn,
} from '@pomona/protocol';
import { RecordingSocket } from './socket';

interface Call<Name extends RouteName> {
  id?: string;
  body?: RouteInput<Name, 'body'>;
  query?: RouteInput<Name, 'query'>;
  token?: string;
}

/** Resolves with a route's reply, or rejects with an error that has `status` and `code`. */
export async function callRoute<Name extends RouteName>(
  serverUrl: string,
  route: Name,
  { id = '', body, query, token }: Call<Name> = {},
): Promise<RouteReply<Name>> {
  const [method, path = ''] = route.split(' ');
  const url = new URL(path.replace(':id', encodeURIComponent(id)), serverUrl);
  for (const [name, value] of Object.entries(query ?? {}))
    url.searchParams.set(name, String(value));
  const response = await fetch(url, {
    method,
    headers: {
      'Content-Type': 'application/json',
      ...(token && { Authorization: `Bearer ${token}` }),
    },
    body: JSON.stringify(body),
  });
  const reply: unknown = await response.json();
  if (response.ok) return reply as RouteReply<Name>;
  const { error } = reply as { error: ErrorBody };
  throw Object.assign(new Error(error.message), error, { status: response.status });
}

type Proposal = RouteInput<'POST /commands', 'body'>;

/** A signed-in client of the API and the phone socket. */
export class Phone extends RecordingSocket<ServerToPhone> {
  readonly serverUrl: string;
  readonly token: string;
  readonly user: Me;

  constructor(serverUrl: string, { token, user }: SignedIn) {
    super(serverUrl, { token });
    this.serverUrl = serverUrl;
    this.token = token;
    this.user = user;
  }

  call<Name extends RouteName>(route: Name, call?: Call<Name>): Promise<RouteReply<Name>> {
    return callRoute(this.serverUrl, route, { token: this.token, ...call });
  }

  machine = (id: string) => this.call('GET /machines/:id', { id });
  command = (id: string) => this.call('GET /commands/:id', { id });
  propose = (body: Proposal) => this.call('POST /commands', { body });
  confirm = (id: string) => this.call('POST /commands/:id/confirm', { id });
  cancel = (id: string) => this.call('POST /commands/:id/cancel', { id });

  async proposeAndConfirm(proposal: Proposal): Promise<Command> {
    return this.confirm((await this.propose(proposal)).id);
  }

  /** Waits for the socket to bring a command in this status. */
  commandReaches(id: string, status: Command['status']): Promise<Command> {
    return this.waitFor(
      'command:status',
      (command) => command.id === id && command.status === status,
    );
  }
}
