import type { ReactNode } from 'react';
import { StyleSheet, View, type PressableProps } from 'react-native';
import { size, space, useCramped, type Tone } from '@/theme';
import { Beside } from './Beside';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface RowContent {
  title: string;
  subtitle?: ReactNode;
  icon?: IconName;
  iconTone?: Tone;
  leading?: ReactNode;
  disabled?: boolean;
}

interface Props
  extends RowContent, Pick<PressableProps, 'role' | 'aria-checked' | 'accessibilityHint'> {
  /** A badge or a time, which makes way for large text. */
  aside?: ReactNode;
  trailing?: ReactNode;
  onPress?: () => void;
  chevron?: boolean;
}

export function Row({
  title,
  subtitle,
  icon,
  iconTone,
  leading,
  aside,
  trailing,
  onPress,
  chevron,
  ...control
}: Props) {
  const cramped = useCramped();
  const content = (
    <>
      {icon ? !cramped && <IconTile icon={icon} tone={iconTone} /> : leading}
      <Beside aside={aside} style={styles.words}>
        <Text variant="title" numberOfLines={cramped ? 6 : 3}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" tone="inkSoft">
            {subtitle}
          </Text>
        ) : null}
      </Beside>
      {trailing}
      {(chevron ?? onPress) && !control.disabled && <Icon name="chevron-forward" />}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable
      onPress={() => onPress()}
      style={[styles.row, control.disabled && styles.readable]}
      {...control}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: size.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: 10,
  },
  // A row that can't be changed still has a value to read.
  readable: { opacity: 0.7 },
  words: { flex: 1 },
});
