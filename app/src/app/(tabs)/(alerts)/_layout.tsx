export { ScreenStack as default } from '@/navigation/ScreenStack';

export const unstable_settings = { anchor: 'alerts/index' };
