import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';
import { makeStyles, radius, size, space, usePalette, type Tone } from '@/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const looks = {
  plain: { ground: 'well', tone: 'ink' },
  primary: { ground: 'brand', tone: 'onAccent' },
  danger: { ground: 'well', tone: 'bad' },
  destructive: { ground: 'bad', tone: 'onAccent' },
  quiet: { ground: 'none', tone: 'brand' },
} as const satisfies Record<string, { ground: string; tone: Tone }>;

export interface ButtonAction {
  label: string;
  onPress: () => void;
}

interface Props extends ButtonAction {
  icon?: IconName;
  variant?: keyof typeof looks;
  disabled?: boolean;
  busy?: boolean;
  /** Read out after the label, such as why the button is disabled. */
  hint?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  icon,
  variant = 'plain',
  disabled,
  busy,
  hint,
  style,
}: Props) {
  const styles = useStyles();
  const palette = usePalette();
  const { ground, tone } = looks[variant];
  return (
    <Touchable
      onPress={() => onPress()}
      disabled={disabled || busy}
      aria-busy={busy}
      accessibilityHint={hint}
      style={[styles.button, styles[ground], style]}
    >
      {busy ? (
        <ActivityIndicator color={palette[tone]} aria-hidden />
      ) : (
        icon && <Icon name={icon} tone={tone} />
      )}
      <Text weight={variant === 'quiet' ? 'medium' : 'semibold'} tone={tone} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = makeStyles((c) => ({
  button: {
    minHeight: size.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.md,
  },
  well: {
    backgroundColor: c.well,
    borderWidth: 1,
    borderColor: c.rule,
    paddingVertical: space.sm - 1,
  },
  brand: { backgroundColor: c.brand },
  bad: { backgroundColor: c.bad },
  none: { minHeight: size.target, paddingHorizontal: space.sm },
  label: { flexShrink: 1, textAlign: 'center' },
}));
