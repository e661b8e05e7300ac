import {
  routes,
  type RouteName,
  type RouteParsed,
  type RouteReply,
  type RouteSpec,
} from '@pomona/protocol';
import { Router, type Request } from 'express';
import type { Caller } from '../accounts/sessions';
import type { Context } from '../context';
import { requireAgent, type PairedAgent } from '../fleet/credentials';
import { requireCaller } from './caller';
import { checked } from './input';

interface Callers {
  none: null;
  user: Caller;
  agent: PairedAgent;
}

interface RouteRequest<Name extends RouteName> {
  caller: Callers[(typeof routes)[Name]['auth']];
  params: Name extends `${string}/:id${string}` ? { id: string } : object;
  body: RouteParsed<Name, 'body'>;
  query: RouteParsed<Name, 'query'>;
  /** The client's IP address. */
  address: string;
  userAgent: string | undefined;
}

/** A route whose reply is `{ok: true}` need return nothing. */
type Reply<Name extends RouteName> =
  RouteReply<Name> extends { ok: true } ? RouteReply<Name> | void : RouteReply<Name>;

export type RouteHandler<Name extends RouteName> = (
  ctx: Context,
  request: RouteRequest<Name>,
) => Promise<Reply<Name>> | Reply<Name>;

export type RouteHandlers = { [Name in RouteName]?: RouteHandler<Name> };

const identify = { none: () => null, user: requireCaller, agent: requireAgent };

/** `?status=` means no filter. */
const withoutBlanks = (query: Request['query']) =>
  Object.fromEntries(Object.entries(query).filter(([, value]) => value !== ''));

async function readRequest(ctx: Context, spec: RouteSpec, request: Request) {
  const token = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
  const { id } = request.params;
  return {
    caller: await identify[spec.auth](ctx, token),
    params: typeof id === 'string' ? { id: id.toLowerCase() } : {},
    body: spec.body && checked(spec.body, request.body ?? {}),
    query: spec.query && checked(spec.query, withoutBlanks(request.query)),
    address: request.ip ?? '',
    userAgent: request.headers['user-agent'],
  };
}

type Method = 'get' | 'post' | 'put' | 'patch' | 'delete';

function mount<Name extends RouteName>(ctx: Context, router: Router, name: Name) {
  const [method, path] = name.toLowerCase().split(' ') as [Method, string];
  const spec: RouteSpec = routes[name];
  for (const area of ctx.areas) {
    const handle = area.routes?.[name];
    if (!handle) continue;
    router[method](path, async (request, response) => {
      const input = (await readRequest(ctx, spec, request)) as RouteRequest<Name>;
      const reply = await handle(ctx, input);
      response.status(spec.status ?? 200).set('Cache-Control', 'no-store');
      response.json(reply === undefined ? { ok: true } : reply);
    });
  }
}

/** Serves the protocol's route table with the areas' handlers. */
export function apiRouter(ctx: Context): Router {
  const router = Router();
  for (const name of Object.keys(routes)) mount(ctx, router, name as RouteName);
  return router;
}
