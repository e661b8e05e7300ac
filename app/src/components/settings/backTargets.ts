import type { BackTarget } from '@/navigation/useWayBack';

export const SETTINGS: BackTarget = { label: 'Settings', href: '/settings' };
export const TEAM: BackTarget = { label: 'Team', href: '/settings/team' };
export const PAIRED_MACHINES: BackTarget = { label: 'Paired machines', href: '/settings/machines' };
