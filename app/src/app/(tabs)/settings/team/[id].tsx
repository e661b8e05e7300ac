export { MemberScreen as default } from '@/components/teams/MemberScreen';
