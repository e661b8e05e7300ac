import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { makeStyles, radius, space } from '@/theme';
import { Touchable } from './Touchable';

interface Props {
  children: ReactNode;
  onPress?: () => void;
  /** What a screen reader calls the card. */
  label?: string;
  /** For content that brings its own padding, such as a Row. */
  flush?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Card({ children, onPress, label, flush, style }: Props) {
  const styles = useStyles();
  const look = [styles.card, !flush && styles.padded, style];
  return onPress ? (
    <Touchable onPress={() => onPress()} aria-label={label} style={look}>
      {children}
    </Touchable>
  ) : (
    <View role={label ? 'group' : undefined} aria-label={label} style={look}>
      {children}
    </View>
  );
}

const useStyles = makeStyles((c) => ({
  card: {
    backgroundColor: c.card,
    borderWidth: 1,
    borderColor: c.rule,
    borderRadius: radius.md,
    overflow: 'hidden',
  },
  padded: { padding: space.lg },
}));
