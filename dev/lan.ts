import { networkInterfaces } from 'node:os';
import { Advice } from './advice';

/** This computer's place on the network that it shares with a developer's phone. */
export interface Lan {
  address: string;
  range: string;
}

const PRIVATE_ADDRESS = /^(10|192\.168|172\.(1[6-9]|2\d|3[01]))\./;

export function findLan(): Lan {
  const found = Object.values(networkInterfaces())
    .flat()
    .find((entry) => entry && PRIVATE_ADDRESS.test(entry.address));
  if (!found?.cidr)
    throw new Advice('Join the Wi-Fi network that your phone is on, then try again.');
  return { address: found.address, range: found.cidr };
}
