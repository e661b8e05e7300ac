import { router } from 'expo-router';
import type { ComponentProps } from 'react';
import { Platform } from 'react-native';
import { Badge } from '@/components/Badge';
import { IconButton } from '@/components/IconButton';
import { refresh } from '@/services/refresh';
import { useConnection, type ConnectionStatus } from '@/stores/connection';

const LINK_LOOKS: Record<ConnectionStatus, ComponentProps<typeof Badge>> = {
  live: { label: 'Live', tone: 'good' },
  connecting: { label: 'Syncing', tone: 'inkSoft', icon: 'sync' },
  offline: { label: 'Offline', tone: 'warn', icon: 'cloud-offline' },
};

export function FleetActions({ loaded }: { loaded: boolean }) {
  const { status } = useConnection();
  return (
    <>
      {loaded && <Badge {...LINK_LOOKS[status]} />}
      {/* A browser has no pull to refresh. */}
      {Platform.OS === 'web' && <IconButton icon="refresh" label="Refresh" onPress={refresh} />}
      <IconButton icon="add" label="Pair a Mac" onPress={() => router.navigate('/pair')} />
    </>
  );
}
