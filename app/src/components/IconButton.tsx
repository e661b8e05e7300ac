import { makeStyles, radius, size } from '@/theme';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const tones = { plain: 'brand', primary: 'onAccent', quiet: 'inkSoft' } as const;

interface Props {
  icon: IconName;
  label: string;
  onPress: () => void;
  variant?: keyof typeof tones;
  disabled?: boolean;
}

export function IconButton({ icon, label, onPress, variant = 'plain', disabled }: Props) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      disabled={disabled}
      style={[styles.button, styles[variant]]}
    >
      <Icon name={icon} size={20} tone={tones[variant]} />
    </Touchable>
  );
}

const useStyles = makeStyles((c) => ({
  button: {
    width: size.target,
    height: size.target,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  plain: { backgroundColor: c.well },
  primary: { backgroundColor: c.brand },
  quiet: {},
}));
