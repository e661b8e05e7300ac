import { create } from 'zustand';

/** `connecting` is the short benefit of the doubt before an attempt has failed. */
export type ConnectionStatus = 'connecting' | 'live' | 'offline';

export const useConnection = create<{ status: ConnectionStatus }>(() => ({ status: 'connecting' }));

/** Whether the server answers. The internet is beside the point: a mesh can work without it. */
export const useOnline = () => useConnection(({ status }) => status !== 'offline');
