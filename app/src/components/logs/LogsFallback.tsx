import type { ComponentProps } from 'react';
import { QueryFallback } from '@/components/paging/QueryFallback';
import { Screen } from '@/components/Screen';

/** In place of Logs while its Mac or project is unknown, so that no line outlives either. */
export function LogsFallback(props: ComponentProps<typeof QueryFallback>) {
  return (
    <Screen title="Logs" back={{ label: 'Fleet', href: '/' }}>
      <QueryFallback {...props} />
    </Screen>
  );
}
