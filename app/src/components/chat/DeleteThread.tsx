import { MESSAGES, type ChatThread } from '@pomona/protocol';
import { router } from 'expo-router';
import { useState } from 'react';
import { useDeleteThread } from '@/chat/queries';
import { Button } from '@/components/Button';
import { ButtonRow } from '@/components/ButtonRow';
import { IconButton } from '@/components/IconButton';
import { Notice } from '@/components/Notice';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { useOnline } from '@/stores/connection';

export function DeleteThread({ thread }: { thread: ChatThread }) {
  const [asking, setAsking] = useState(false);
  const online = useOnline();
  const remove = useDeleteThread();
  const problem = online ? remove.error?.message : MESSAGES.noConnection;
  return (
    <>
      <IconButton
        variant="quiet"
        icon="trash-outline"
        label="Delete chat"
        onPress={() => setAsking(true)}
      />
      <Sheet
        open={asking}
        title="Delete this chat?"
        onClose={() => setAsking(false)}
        footer={
          <ButtonRow>
            <Button label="Cancel" onPress={() => setAsking(false)} />
            <Button
              variant="destructive"
              label="Delete"
              busy={remove.isPending}
              disabled={!online}
              onPress={() =>
                remove.mutate(thread.id, { onSuccess: () => router.dismissTo('/chat') })
              }
            />
          </ButtonRow>
        }
      >
        <Text tone="inkSoft">
          Its messages are removed for good. Actions that it proposed stay in Activity.
        </Text>
        {problem ? <Notice tone="bad">{problem}</Notice> : null}
      </Sheet>
    </>
  );
}
