export { RecoverScreen as default } from '@/components/accounts/RecoverScreen';
