import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { AppProviders } from '@/components/AppProviders';
import type { Services } from '@/services/services';
import { Routes } from './Routes';

export function mount(services: Services) {
  registerRootComponent(() => (
    <AppProviders services={services}>
      <Routes />
    </AppProviders>
  ));
}
