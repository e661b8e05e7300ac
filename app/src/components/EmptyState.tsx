import { StyleSheet, View } from 'react-native';
import { radius, space, tint, usePalette, type Tone } from '@/theme';
import { Button, type ButtonAction } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface Props {
  icon: IconName;
  title: string;
  message: string;
  tone?: Tone;
  action?: ButtonAction;
}

export function EmptyState({ icon, title, message, tone = 'brand', action }: Props) {
  const backgroundColor = tint(usePalette()[tone]);
  return (
    <View style={styles.state}>
      <View style={[styles.halo, { backgroundColor }]}>
        <Icon name={icon} size={28} tone={tone} />
      </View>
      <Text variant="heading" role="heading" aria-level={2} style={styles.words}>
        {title}
      </Text>
      <Text tone="inkSoft" style={styles.words}>
        {message}
      </Text>
      {action && <Button style={styles.action} {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    alignItems: 'center',
    gap: space.sm,
    paddingVertical: space.xxl,
    paddingHorizontal: space.lg,
  },
  halo: {
    width: 64,
    height: 64,
    marginBottom: space.sm,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  words: { width: '100%', maxWidth: 320, textAlign: 'center' },
  action: { marginTop: space.md, paddingHorizontal: space.xl },
});
