import { router } from 'expo-router';
import { useServerInfo } from '@/accounts/queries';
import { NEW_THREAD, useThreads } from '@/chat/queries';
import { CodeBlock } from '@/components/CodeBlock';
import { EmptyState } from '@/components/EmptyState';
import { IconButton } from '@/components/IconButton';
import { TimelineScreen } from '@/components/paging/TimelineScreen';
import { useMachines } from '@/fleet/queries';
import { ThreadRow } from './ThreadRow';

const SETTINGS_EXAMPLE = 'CHAT_URL=http://127.0.0.1:11434/v1\nCHAT_MODEL=qwen3';

const startChat = () => router.push(`/chat/${NEW_THREAD}`);

export function ThreadsScreen() {
  const list = useThreads();
  const hasModel = useServerInfo().data?.chat !== false;
  const hasMac = useMachines().data?.length !== 0;

  return (
    <TimelineScreen
      title="Chat"
      subtitle="Ask your Macs in plain English"
      accessory={
        hasModel && hasMac && <IconButton icon="add" label="New chat" onPress={startChat} />
      }
      header={!hasModel && <ModelSetup />}
      list={list}
      timeOf={(thread) => thread.updatedAt}
      renderRecord={(thread) => <ThreadRow thread={thread} />}
      empty={
        hasModel && (
          <EmptyState
            icon="chatbubbles-outline"
            title="No chats yet"
            message={
              hasMac
                ? 'Ask why a project is down, what holds a port, or where the disk space went.'
                : 'Once Fleet lists a Mac, you can ask it about its projects and logs here.'
            }
            action={hasMac ? { label: 'Ask a question', onPress: startChat } : undefined}
          />
        )
      }
    />
  );
}

function ModelSetup() {
  return (
    <>
      <EmptyState
        icon="hardware-chip-outline"
        title="Chat needs a model"
        message="Set these two on the server, then restart the server. Ollama, LM Studio and llama.cpp all work, and keep your logs at home."
      />
      <CodeBlock code={SETTINGS_EXAMPLE} copyLabel="Copy settings" />
    </>
  );
}
