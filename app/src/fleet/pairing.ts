import { useQuery } from '@tanstack/react-query';
import { api } from '@/services/api';

const AGENT_FILE = 'pomona-agent.mjs';

export const RUN_AGENT = `node ${AGENT_FILE} run`;

export function pairingSteps(serverUrl: string, code: string) {
  // The brackets of an IPv6 address are a pattern to zsh.
  const quoted = (url: string) => (url.includes('[') ? `'${url}'` : url);
  return [
    {
      title: 'Get the agent',
      detail: 'In Terminal, with Node 20.19 or later',
      command: `curl -fO ${quoted(`${serverUrl}/${AGENT_FILE}`)}`,
    },
    {
      title: 'Pair it',
      detail: 'Links the Mac to your account',
      command: `node ${AGENT_FILE} pair ${quoted(serverUrl)} ${code}`,
    },
    { title: 'Run it', detail: 'Reports status and waits for you', command: RUN_AGENT },
  ];
}

/** One code for as long as the guide is open: a refresh must not replace it while it is being typed. */
export const usePairingCode = () =>
  useQuery({
    queryKey: ['pairing-code'],
    queryFn: () => api('POST /pairing-codes'),
    staleTime: 'static',
    gcTime: 0,
    meta: { persist: false },
  });
