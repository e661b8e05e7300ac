import { chatQuestion, type ChatThread } from '@pomona/protocol';
import { router } from 'expo-router';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { NEW_THREAD, useAsk, useThread } from '@/chat/queries';
import { likeliestTarget } from '@/chat/suggestions';
import { useDraft } from '@/chat/useDraft';
import { BarScreen } from '@/components/BarScreen';
import { OfflineBanner } from '@/components/fleet/OfflineBanner';
import { PaneFallback } from '@/components/paging/PaneFallback';
import { useMachine, useMachines } from '@/fleet/queries';
import { useOnline } from '@/stores/connection';
import { space, useCramped } from '@/theme';
import { Composer } from './Composer';
import { DeleteThread } from './DeleteThread';
import { MacPicker } from './MacPicker';
import { MessageList } from './MessageList';
import { Suggestions } from './Suggestions';

const NAME_THAT_FITS = 14;

interface Props {
  id: string;
  /** The Mac that a new conversation starts with. */
  machineId?: string;
}

export function ThreadScreen({ id, machineId }: Props) {
  const query = useThread(id);
  const thread = query.data;
  const isNew = id === NEW_THREAD;
  return (
    <BarScreen
      title={thread?.title ?? (isNew ? 'New chat' : 'Chat')}
      back={{ label: 'Chat', href: '/chat' }}
      accessory={thread && <DeleteThread thread={thread} />}
    >
      {(thread ?? isNew) ? (
        <Conversation id={id} machineId={machineId} thread={thread} />
      ) : (
        <PaneFallback query={query} subject="conversation" />
      )}
    </BarScreen>
  );
}

function Conversation({ id, machineId, thread }: Props & { thread: ChatThread | undefined }) {
  const online = useOnline();
  const ask = useAsk(id);
  const { draft, write, forget } = useDraft(id);
  const machines = useMachines().data;
  const [targetId, setTargetId] = useState(thread?.machineId ?? machineId);
  // Chosen once, so that a change in the fleet can't redirect a question while it is typed.
  if (!targetId && machines?.length) setTargetId(likeliestTarget(machines)?.id);
  const target = useMachine(targetId);

  const typed = chatQuestion.shape.text.safeParse(draft);
  const tooLong = draft.trim() === '' ? undefined : typed.error?.issues[0]?.message;
  const cramped = useCramped();
  const subject = target && target.name.length <= NAME_THAT_FITS ? target.name : 'this Mac';
  const ready = online && !ask.isPending && !thread?.answering;

  function send(machine: { id: string }, text: string) {
    ask.mutate(
      { machineId: machine.id, text },
      {
        onSuccess(threadId) {
          forget(text, threadId);
          if (threadId !== id) router.setParams({ id: threadId });
        },
      },
    );
  }

  return (
    <>
      {!online && (
        <View style={styles.banner}>
          <OfflineBanner />
        </View>
      )}
      <View style={styles.fill}>
        {thread ? (
          <MessageList thread={thread} />
        ) : (
          target && (
            <Suggestions machine={target} disabled={!ready} onAsk={(text) => send(target, text)} />
          )
        )}
      </View>
      <Composer
        placeholder={cramped ? 'Ask…' : `Ask about ${subject}`}
        draft={draft}
        onChange={write}
        onSend={ready && target && typed.success ? () => send(target, draft) : undefined}
        problem={tooLong ?? ask.error?.message}
      >
        <MacPicker chosen={target} onChoose={setTargetId} />
      </Composer>
    </>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: space.lg, paddingVertical: space.sm },
  fill: { flex: 1 },
});
