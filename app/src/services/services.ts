import { createContext, use } from 'react';
import type { PushChannel } from '@/notifications/pushChannel';

/** Where the sign-in is kept between launches. */
export interface SecretStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
}

/** What an entry point hands to the app. */
export interface Services {
  secrets: SecretStorage;
  push: PushChannel;
  /** Null lets the user enter the address. */
  serverUrl: string | null;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices needs AppProviders above it.');
  return services;
}
