import { ActivityIndicator } from 'react-native';
import { stepsOf } from '@/commands/progress';
import { useCommand } from '@/commands/queries';
import { reviewCommand } from '@/commands/review';
import { statusTitle } from '@/commands/wording';
import { Card } from '@/components/Card';
import { Row } from '@/components/Row';
import { usePalette } from '@/theme';
import { Elapsed } from './Elapsed';

/** The way back to a command's progress, after the sheet or the whole app was closed. */
export function InFlightCard({ commandId }: { commandId: string }) {
  const { brand } = usePalette();
  const command = useCommand(commandId).data;
  if (!command) return null;
  const step = stepsOf(command).find(({ state }) => state === 'active');
  return (
    <Card flush style={{ borderColor: brand }}>
      <Row
        leading={<ActivityIndicator color={brand} aria-hidden />}
        title={statusTitle(command)}
        subtitle={step?.note}
        aside={<Elapsed command={command} />}
        accessibilityHint="Shows its progress"
        onPress={() => reviewCommand(commandId)}
      />
    </Card>
  );
}
