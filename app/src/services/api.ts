import {
  ERROR_STATUS,
  MESSAGES,
  routes,
  SECOND,
  type ErrorBody,
  type ErrorCode,
  type RouteInput,
  type RouteName,
  type RouteReply,
} from '@pomona/protocol';
import axios, { isAxiosError } from 'axios';
import { expireSession, useSession } from '@/stores/session';

const TIMEOUT = 15 * SECOND;

const SIGNED_OUT: ErrorBody = { code: 'unauthenticated', message: 'Sign in again.' };
const NOT_POMONA: ErrorBody = {
  code: 'unavailable',
  message: 'No Pomona server is answering at this address.',
};

/** A refusal by the server or, without a body, its silence. The message is ready to show. */
export class ApiError extends Error {
  /** 0 when no reply came. */
  readonly status: number;
  readonly code: ErrorCode | 'no_connection';
  readonly field: string | undefined;

  constructor(body?: ErrorBody) {
    super(body?.message ?? MESSAGES.noConnection);
    this.status = body ? ERROR_STATUS[body.code] : 0;
    this.code = body?.code ?? 'no_connection';
    this.field = body?.field;
  }
}

/** The server said no, so nothing happened. After any other failure it may or may not have acted. */
export const isRefusal = (error: unknown): error is ApiError =>
  error instanceof ApiError && error.status >= 400 && error.status < 500;

function toApiError(cause: unknown): ApiError {
  const response = isAxiosError<{ error?: ErrorBody } | null>(cause) ? cause.response : undefined;
  if (!response) return new ApiError();
  const body = response.data?.error;
  return new ApiError(body?.code && body.code in ERROR_STATUS ? body : NOT_POMONA);
}

interface Request<Name extends RouteName> {
  params?: { id: string };
  query?: RouteInput<Name, 'query'>;
  body?: RouteInput<Name, 'body'>;
  signal?: AbortSignal;
  timeout?: number;
  /** For trying an address before it is kept. No token is ever sent there. */
  serverUrl?: (typeof routes)[Name]['auth'] extends 'none' ? string : never;
}

export async function api<Name extends RouteName>(
  route: Name,
  request: Request<Name> = {},
): Promise<RouteReply<Name>> {
  const { account, ...session } = useSession.getState();
  const { params, query, body, signal, timeout = TIMEOUT, serverUrl = session.serverUrl } = request;
  const needsToken = routes[route].auth === 'user';
  const signedOut = () =>
    needsToken && (!account || account.token !== useSession.getState().account?.token);
  if (!serverUrl) throw new ApiError();
  if (signedOut()) throw new ApiError(SIGNED_OUT);

  const [method, path = ''] = route.split(' ');
  const { data } = await axios<RouteReply<Name>>({
    method,
    url: serverUrl + path.replace(':id', encodeURIComponent(params?.id ?? '')),
    headers: needsToken ? { Authorization: `Bearer ${account?.token}` } : {},
    params: query,
    data: body,
    timeout,
    signal,
  }).catch((cause: unknown) => {
    const error = toApiError(cause);
    if (error.code === 'unauthenticated' && needsToken && !signedOut()) expireSession();
    throw error;
  });

  // A reply that outlives its sign-in must not land in the next user's cache.
  if (signedOut() && method === 'GET') throw new ApiError(SIGNED_OUT);
  // A captive portal or another program answers with a page.
  if (typeof data !== 'object') throw new ApiError(NOT_POMONA);
  return data;
}
