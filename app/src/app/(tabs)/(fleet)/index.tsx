export { FleetScreen as default } from '@/components/fleet/FleetScreen';
