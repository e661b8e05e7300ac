export { RegisterScreen as default } from '@/components/accounts/RegisterScreen';
