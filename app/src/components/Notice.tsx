import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, space, tint, useCramped, usePalette, type Tone } from '@/theme';
import { Beside } from './Beside';
import { Button, type ButtonAction } from './Button';
import { toneIcon, type IconName } from './Icon';
import { LineIcon } from './LineIcon';
import { Text } from './Text';

interface Props {
  tone: Tone;
  icon?: IconName;
  children: ReactNode;
  action?: ButtonAction;
}

export function Notice({ tone, icon, children, action }: Props) {
  const backgroundColor = tint(usePalette()[tone], 0.11);
  const cramped = useCramped();
  return (
    <View role={tone === 'bad' ? 'alert' : 'status'} style={[styles.notice, { backgroundColor }]}>
      <View style={cramped && styles.onFirstLine}>
        <LineIcon beside="body" name={icon ?? toneIcon(tone)} tone={tone} />
      </View>
      <Beside
        aside={action && <Button variant="quiet" style={styles.action} {...action} />}
        style={styles.fill}
      >
        <Text style={styles.words}>{children}</Text>
      </Beside>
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
  onFirstLine: { alignSelf: 'flex-start', paddingTop: space.sm },
  fill: { flex: 1 },
  words: { paddingVertical: 10, fontSize: 13, lineHeight: 19 },
  action: { marginHorizontal: -space.sm },
});
