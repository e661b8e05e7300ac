import type { ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  View,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { makeStyles } from '@/theme';

interface Props extends Omit<PressableProps, 'children' | 'style'> {
  children?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** Whatever can be tapped. A wash over it shows the press, whichever colour lies beneath. */
export function Touchable({ children, style, ...rest }: Props) {
  const styles = useStyles();
  return (
    <Pressable
      role="button"
      style={[styles.clip, rest.disabled && styles.disabled, style]}
      {...rest}
    >
      {({ pressed }) => (
        <>
          {children}
          {pressed && <View style={[StyleSheet.absoluteFill, styles.wash]} />}
        </>
      )}
    </Pressable>
  );
}

const useStyles = makeStyles((c) => ({
  clip: { overflow: 'hidden', outlineOffset: -2 },
  disabled: { opacity: 0.45 },
  wash: { backgroundColor: c.wash, pointerEvents: 'none' },
}));
