import { useActivity, type ActivityScope } from '@/activity/queries';
import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { TimelineScreen } from '@/components/paging/TimelineScreen';
import type { BackTarget } from '@/navigation/useWayBack';
import { ActivityRow } from './ActivityRow';

interface Props extends ActivityScope {
  /** What the actions were taken on, for the subtitle. */
  subject: string;
  back: BackTarget;
}

export function ActivityScreen({ subject, back, ...scope }: Props) {
  const list = useActivity(scope);
  return (
    <TimelineScreen
      title="Activity"
      subtitle={`Every action on ${subject}, and who confirmed it`}
      back={back}
      list={list}
      timeOf={(command) => command.createdAt}
      renderRecord={(command) => (
        <Card flush>
          <ActivityRow command={command} underDay />
        </Card>
      )}
      empty={
        <EmptyState
          icon="time-outline"
          title="No actions yet"
          message="Each start, stop, restart, wake and fix is recorded here, with how it ended."
        />
      }
    />
  );
}
