import type { ComponentProps } from 'react';
import { BarScreen } from '@/components/BarScreen';
import { PaneFallback } from '@/components/paging/PaneFallback';

/** In place of Logs while its Mac or project is unknown, so that no line outlives either. */
export function LogsFallback(props: ComponentProps<typeof PaneFallback>) {
  return (
    <BarScreen title="Logs" back={{ label: 'Fleet', href: '/' }}>
      <PaneFallback {...props} />
    </BarScreen>
  );
}
