import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, space, tint, usePalette, type Tone } from '@/theme';
import { Button, type ButtonAction } from './Button';
import { Icon, toneIcon, type IconName } from './Icon';
import { Text } from './Text';

interface Props {
  tone: Tone;
  icon?: IconName;
  children: ReactNode;
  action?: ButtonAction;
}

export function Notice({ tone, icon, children, action }: Props) {
  const backgroundColor = tint(usePalette()[tone], 0.11);
  return (
    <View role={tone === 'bad' ? 'alert' : 'status'} style={[styles.notice, { backgroundColor }]}>
      <Icon name={icon ?? toneIcon(tone)} tone={tone} />
      <Text style={styles.words}>{children}</Text>
      {action && <Button variant="quiet" style={styles.action} {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    borderRadius: radius.md,
  },
  words: { flex: 1, paddingVertical: 10, fontSize: 13, lineHeight: 19 },
  action: { marginRight: -space.sm, maxWidth: '45%' },
});
