export { TeamScreen as default } from '@/components/teams/TeamScreen';
