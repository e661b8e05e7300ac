import type { ComponentProps } from 'react';
import { View } from 'react-native';
import { typeScale, useTextScale } from '@/theme';
import { Icon } from './Icon';

interface Props extends ComponentProps<typeof Icon> {
  beside: keyof typeof typeScale;
}

/** Level with the first line of the text beside it, at any text size. */
export function LineIcon({ beside, ...icon }: Props) {
  const height = typeScale[beside].lineHeight * useTextScale();
  return (
    <View style={{ height, justifyContent: 'center' }}>
      <Icon {...icon} />
    </View>
  );
}
