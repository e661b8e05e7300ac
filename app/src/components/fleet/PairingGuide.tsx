import type { PairingCode } from '@pomona/protocol';
import { useMutation } from '@tanstack/react-query';
import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { Icon } from '@/components/Icon';
import { QueryFallback } from '@/components/paging/QueryFallback';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { usePairingCode } from '@/fleet/pairing';
import { useTicking } from '@/lib/clock';
import { formatTimer } from '@/lib/time';
import { refresh } from '@/services/refresh';
import { space } from '@/theme';
import { OfflineBanner } from './OfflineBanner';
import { PairingSteps } from './PairingSteps';

export function PairingGuide(heading: Pick<ComponentProps<typeof Screen>, 'title' | 'back'>) {
  const query = usePairingCode();
  const check = useMutation({ mutationFn: refresh });
  return (
    <Screen {...heading} subtitle="It shows up as soon as it connects." onRefresh={refresh}>
      {query.data && !query.error ? (
        <>
          <OfflineBanner />
          <LiveCode pairing={query.data} onRenew={() => void query.refetch()} />
          <View style={styles.waiting}>
            <Icon name="radio-outline" tone="brand" />
            <Text tone="inkSoft" style={styles.fill}>
              Waiting for a Mac…
            </Text>
            <Button icon="refresh" label="Refresh" busy={check.isPending} onPress={check.mutate} />
          </View>
        </>
      ) : (
        <QueryFallback query={query} subject="pairing code" />
      )}
    </Screen>
  );
}

function LiveCode({ pairing, onRenew }: { pairing: PairingCode; onRenew: () => void }) {
  const expiry = Date.parse(pairing.expiresAt);
  const timeLeft = useTicking((now) => now < expiry && formatTimer(expiry - now));
  if (!timeLeft) {
    return (
      <Card>
        <EmptyState
          icon="time-outline"
          title="The code has expired"
          message="A code is short-lived, so that nobody else can use it later."
          action={{ label: 'Get a new code', onPress: onRenew }}
        />
      </Card>
    );
  }
  return (
    <>
      <Card label="Pairing code" style={styles.card}>
        <Text variant="caption" tone="inkSoft">
          Pairing code
        </Text>
        <Text variant="display" mono selectable style={styles.code}>
          {pairing.code}
        </Text>
        <Text variant="caption" tone="inkSoft" style={styles.centred}>
          Works once · expires in <Text mono>{timeLeft}</Text>
        </Text>
      </Card>
      <PairingSteps code={pairing.code} />
    </>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: space.xs },
  centred: { textAlign: 'center' },
  code: { fontSize: 30, letterSpacing: 3 },
  waiting: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  fill: { flex: 1 },
});
