import { StyleSheet, View } from 'react-native';
import { radius, space, tint, usePalette, type Tone } from '@/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface Props {
  label: string;
  tone: Tone;
  icon?: IconName;
}

/** A state as a word and a shape, so that it never rests on colour alone. */
export function Badge({ label, tone, icon }: Props) {
  const color = usePalette()[tone];
  return (
    <View style={[styles.badge, { backgroundColor: tint(color) }]}>
      {icon ? (
        <Icon name={icon} size={12} tone={tone} />
      ) : (
        <View style={[styles.dot, { backgroundColor: color }]} />
      )}
      <Text
        variant="caption"
        weight="medium"
        tone={tone}
        numberOfLines={1}
        maxFontSizeMultiplier={1.3}
      >
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    paddingHorizontal: 10,
    paddingVertical: space.xs,
    borderRadius: radius.pill,
  },
  dot: { width: 7, height: 7, borderRadius: radius.pill },
});
