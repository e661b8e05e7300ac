import { StyleSheet } from 'react-native';
import { useWayBack, type BackTarget } from '@/navigation/useWayBack';
import { radius, size, space } from '@/theme';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

export function BackButton({ fallback, named }: { fallback: BackTarget; named?: boolean }) {
  const { label, goBack } = useWayBack(fallback);
  return (
    <Touchable
      aria-label={`Back to ${label}`}
      onPress={goBack}
      style={[styles.button, named && styles.named]}
    >
      <Icon name="chevron-back" size={24} />
      {named && (
        <Text tone="inkSoft" numberOfLines={1} maxFontSizeMultiplier={1.5} style={styles.label}>
          {label}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: size.target,
    minHeight: size.target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    // The chevron's tip lines up with the content, while its target reaches the screen's edge.
    marginLeft: -space.lg,
    marginRight: -space.sm,
    paddingLeft: 10,
    borderRadius: radius.pill,
  },
  named: { flexShrink: 1, paddingRight: space.lg },
  label: { flexShrink: 1 },
});
