import { View } from 'react-native';
import { makeStyles, radius, size, type Tone } from '@/theme';
import { Icon, type IconName } from './Icon';

export function IconTile({ icon, tone = 'brand' }: { icon: IconName; tone?: Tone }) {
  const styles = useStyles();
  return (
    <View style={styles.tile}>
      <Icon name={icon} size={20} tone={tone} />
    </View>
  );
}

const useStyles = makeStyles((c) => ({
  tile: {
    width: size.tile,
    height: size.tile,
    borderRadius: radius.sm,
    backgroundColor: c.well,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
