export { DevicesScreen as default } from '@/components/accounts/DevicesScreen';
