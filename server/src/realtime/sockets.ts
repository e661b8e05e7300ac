import type { AgentToServer, PhoneToServer, ServerToAgent, ServerToPhone } from '@pomona/protocol';
import type { DefaultEventsMap, Namespace, Socket } from 'socket.io';

/** What one server tells the others. */
interface BetweenServers {
  refreshPhones: (userId: string) => void;
  logsWatched: (machineIds: string[]) => void;
  logsStored: (machineId: string) => void;
}

export interface AgentIdentity {
  machineId: string;
  ownerId: string;
  /** Tells this connection from the same agent's earlier and later ones. */
  linkId: string;
}

interface PhoneIdentity {
  userId: string;
  /** The accounts whose Macs this phone may hear about. */
  accountIds: string[];
}

export type PhoneNamespace = Namespace<PhoneToServer, ServerToPhone, BetweenServers, PhoneIdentity>;
export type PhoneSocket = Socket<PhoneToServer, ServerToPhone, BetweenServers, PhoneIdentity>;

export type AgentNamespace = Namespace<
  AgentToServer,
  ServerToAgent,
  DefaultEventsMap,
  AgentIdentity
>;
export type AgentSocket = Socket<AgentToServer, ServerToAgent, DefaultEventsMap, AgentIdentity>;
