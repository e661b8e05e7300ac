import { ActivityScreen } from '@/components/activity/ActivityScreen';

export default function AccountActivityRoute() {
  return <ActivityScreen subject="your Macs" back={{ label: 'Settings', href: '/settings' }} />;
}
