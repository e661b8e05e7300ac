export { PairScreen as default } from '@/components/fleet/PairScreen';
