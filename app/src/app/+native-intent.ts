export { admitLink as redirectSystemPath } from '@/notifications/requestedScreen';
