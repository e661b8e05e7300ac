import { PairedMachineScreen } from '@/components/settings/PairedMachineScreen';

export default function MachineSettingsRoute() {
  return <PairedMachineScreen list={{ label: 'Fleet', href: '/' }} />;
}
