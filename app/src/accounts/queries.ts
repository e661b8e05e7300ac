import type { RouteInput } from '@pomona/protocol';
import { useQuery } from '@tanstack/react-query';
import { api, type ApiError } from '@/services/api';
import { queryClient } from '@/services/queryClient';
import { endSession } from '@/services/signIn';
import { setServerUrl, setUser, useSession } from '@/stores/session';

const devicesKey = ['devices'];
const serverKey = (serverUrl: string | null) => ['server', serverUrl];

export function useServerInfo() {
  const serverUrl = useSession((session) => session.serverUrl);
  return useQuery({
    queryKey: serverKey(serverUrl),
    queryFn: ({ signal }) => api('GET /server', { signal }),
    enabled: serverUrl !== null,
    // Before sign-in there is no socket to say that the server is reachable.
    networkMode: 'always',
  });
}

/** Keeps an address only once Pomona has answered there, so that no password goes to a typo. */
export async function connectTo(serverUrl: string): Promise<void> {
  const info = await api('GET /server', { serverUrl }).catch((error: ApiError) => {
    if (error.code === 'outside_network') throw error;
  });
  if (!info?.signup) {
    throw new Error(
      `Pomona didn’t answer at ${serverUrl}. Check the address, and that this device is on your mesh.`,
    );
  }
  queryClient.setQueryData(serverKey(serverUrl), info);
  setServerUrl(serverUrl);
}

export function useDevices() {
  return useQuery({
    queryKey: devicesKey,
    queryFn: ({ signal }) => api('GET /me/sessions', { signal }),
  });
}

export async function signOutDevice(id: string): Promise<void> {
  await api('DELETE /me/sessions/:id', { params: { id } });
  await queryClient.invalidateQueries({ queryKey: devicesKey });
}

export async function updateAccount(body: RouteInput<'PATCH /me', 'body'>): Promise<void> {
  setUser(await api('PATCH /me', { body }));
}

export async function deleteAccount(body: RouteInput<'DELETE /me', 'body'>): Promise<void> {
  await api('DELETE /me', { body });
  await endSession();
}

/** This device forgets its sign-in at once, whether or not the server can be told. */
export async function signOut(): Promise<void> {
  api('POST /auth/logout').catch(() => undefined);
  await endSession();
}
