import type { ComponentProps } from 'react';
import { ScrollView } from 'react-native';
import { space } from '@/theme';
import { QueryFallback } from './QueryFallback';

/** For a `BarScreen`, which brings neither margins nor scrolling. */
export function PaneFallback(props: ComponentProps<typeof QueryFallback>) {
  return (
    <ScrollView tabIndex={0} contentContainerStyle={{ padding: space.lg }}>
      <QueryFallback {...props} />
    </ScrollView>
  );
}
