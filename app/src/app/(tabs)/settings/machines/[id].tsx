export { PairedMachineScreen as default } from '@/components/settings/PairedMachineScreen';
