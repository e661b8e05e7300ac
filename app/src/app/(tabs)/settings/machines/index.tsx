export { PairedMachinesScreen as default } from '@/components/settings/PairedMachinesScreen';
