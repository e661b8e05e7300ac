import { router } from 'expo-router';
import { useActivity } from '@/activity/queries';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { SectionFallback } from '@/components/paging/SectionFallback';
import { RowGroup } from '@/components/RowGroup';
import { Section } from '@/components/Section';
import { Text } from '@/components/Text';
import { ActivityRow } from './ActivityRow';

const SHOWN = 3;

export function RecentActivity({
  scope,
}: {
  scope: { machineId: string } | { projectId: string };
}) {
  const list = useActivity(scope);
  const everything =
    'projectId' in scope
      ? (`/projects/${scope.projectId}/activity` as const)
      : (`/machines/${scope.machineId}/activity` as const);

  return (
    <Section title="Activity">
      {!list.data && <SectionFallback query={list} />}
      {list.data?.length === 0 && (
        <Card>
          <Text tone="inkSoft">No actions yet. Each one is recorded here.</Text>
        </Card>
      )}
      {!!list.data?.length && (
        <RowGroup>
          {list.data.slice(0, SHOWN).map((command) => (
            <ActivityRow key={command.id} command={command} brief />
          ))}
          <Button
            variant="quiet"
            label="See all activity"
            onPress={() => router.push(everything)}
          />
        </RowGroup>
      )}
    </Section>
  );
}
