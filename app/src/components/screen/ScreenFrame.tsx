import type { ReactNode } from 'react';
import { KeyboardAvoidingView, View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useNamedRoute, type BackTarget } from '@/navigation/useWayBack';
import { makeStyles, size, space } from '@/theme';

export interface ScreenHeading {
  title: string;
  subtitle?: ReactNode;
  /** Stands at the far end of the title's line. */
  accessory?: ReactNode;
  back?: BackTarget;
}

/** Centres content in a readable column, with the screen's side margins. */
export const column = {
  width: '100%',
  maxWidth: size.column,
  alignSelf: 'center',
  paddingHorizontal: space.lg,
} satisfies ViewStyle;

export const topBar = {
  ...column,
  minHeight: size.topBar,
  flexDirection: 'row',
  alignItems: 'center',
  gap: space.sm,
} satisfies ViewStyle;

interface Props {
  title: string;
  /** No tab bar lies below, so the screen itself must keep clear of the home bar. */
  reachesBottom?: boolean;
  children: ReactNode;
}

/** The ground of every screen: clear of the status bar, the notch and the keyboard. */
export function ScreenFrame({ title, reachesBottom, children }: Props) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const homeBar = reachesBottom ? insets.bottom : 0;
  const clear = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: homeBar,
  };
  useNamedRoute(title);
  return (
    // Android draws edge to edge and does not resize the window, so it needs the padding too.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-homeBar}
      style={styles.ground}
    >
      <View role="main" style={[styles.fill, clear]}>
        {children}
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = makeStyles((c) => ({
  ground: { flex: 1, backgroundColor: c.canvas },
  fill: { flex: 1 },
}));
