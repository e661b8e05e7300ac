import { once } from 'node:events';
import { createServer } from 'node:net';
import { Advice } from './advice';

export const PORTS = { app: 8081, server: 4100, scenarios: 4101 } as const;

export async function requireFreePorts(): Promise<void> {
  for (const port of Object.values(PORTS)) {
    const probe = createServer().listen(port, '127.0.0.1');
    await once(probe, 'listening').catch(() => {
      throw new Advice(
        `Port ${port} is in use: stop the program that "lsof -i :${port}" names, then try again.`,
      );
    });
    await once(probe.close(), 'close');
  }
}
