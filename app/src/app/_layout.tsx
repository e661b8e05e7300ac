import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { ConfirmSheet } from '@/components/commands/ConfirmSheet';
import { NotificationHost } from '@/components/notifications/NotificationHost';
import { Toast } from '@/components/Toast';
import { RootStack } from '@/navigation/RootStack';
import { ThemeRoot } from '@/theme/ThemeRoot';

export { CrashScreen as ErrorBoundary } from '@/navigation/CrashScreen';

export default function RootLayout() {
  return (
    <ThemeRoot>
      <GestureHandlerRootView>
        <RootStack />
        <ConfirmSheet />
        <NotificationHost />
        <Toast />
      </GestureHandlerRootView>
    </ThemeRoot>
  );
}
