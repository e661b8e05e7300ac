import { View } from 'react-native';
import { Text } from '@/components/Text';
import { makeStyles, radius, size, useCramped } from '@/theme';

export function Avatar({ name }: { name: string }) {
  const styles = useStyles();
  if (useCramped()) return null;
  const [initial] = name.toUpperCase();
  return (
    <View aria-hidden style={styles.disc}>
      <Text weight="semibold" tone="brand" maxFontSizeMultiplier={1}>
        {initial}
      </Text>
    </View>
  );
}

const useStyles = makeStyles((c) => ({
  disc: {
    width: size.tile,
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: c.well,
  },
}));
