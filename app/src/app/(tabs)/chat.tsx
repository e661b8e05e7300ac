export { ThreadsScreen as default } from '@/components/chat/ThreadsScreen';
