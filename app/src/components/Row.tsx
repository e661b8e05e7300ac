import type { ReactNode } from 'react';
import { StyleSheet, View, type PressableProps } from 'react-native';
import { size, space, type Tone } from '@/theme';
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

interface Props extends RowContent, Pick<PressableProps, 'role' | 'aria-checked'> {
  trailing?: ReactNode;
  onPress?: () => void;
  chevron?: boolean;
  /** What a screen reader says in place of the row's text. */
  label?: string;
}

export function Row({
  title,
  subtitle,
  icon,
  iconTone,
  leading,
  trailing,
  onPress,
  chevron,
  label,
  ...control
}: Props) {
  const content = (
    <>
      {icon ? <IconTile icon={icon} tone={iconTone} /> : leading}
      <View style={styles.words}>
        <Text variant="title" numberOfLines={3}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" tone="inkSoft">
            {subtitle}
          </Text>
        ) : null}
      </View>
      {trailing}
      {(chevron ?? onPress) && <Icon name="chevron-forward" />}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable onPress={() => onPress()} aria-label={label} style={styles.row} {...control}>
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
  words: { flex: 1 },
});
