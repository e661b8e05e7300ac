import type { IconName } from '@/components/Icon';

export interface Destination {
  /** Its name under app/(tabs). */
  route: string;
  label: string;
  icon: IconName;
}

export const ALERTS_ROUTE = '(alerts)';

export const destinations: Destination[] = [
  { route: '(fleet)', label: 'Fleet', icon: 'desktop' },
  { route: ALERTS_ROUTE, label: 'Alerts', icon: 'notifications' },
  { route: 'chat', label: 'Chat', icon: 'chatbubbles' },
  { route: 'settings', label: 'Settings', icon: 'settings' },
];
