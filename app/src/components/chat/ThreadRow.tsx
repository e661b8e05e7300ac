import type { ChatThread } from '@pomona/protocol';
import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { plainText } from '@/chat/markdown';
import { Beside } from '@/components/Beside';
import { Card } from '@/components/Card';
import { IconTile } from '@/components/IconTile';
import { Text } from '@/components/Text';
import { useMachine } from '@/fleet/queries';
import { useTicking } from '@/lib/clock';
import { formatAge } from '@/lib/time';
import { space, useCramped } from '@/theme';

export function ThreadRow({ thread }: { thread: ChatThread }) {
  const machine = useMachine(thread.machineId);
  const cramped = useCramped();
  const age = useTicking((now) => formatAge(thread.updatedAt, now));
  const preview = thread.lastMessage === null ? 'No messages yet' : plainText(thread.lastMessage);
  return (
    <Card style={styles.row} onPress={() => router.push(`/chat/${thread.id}`)}>
      {!cramped && <IconTile icon="chatbubble-outline" />}
      <View style={styles.fill}>
        <Beside
          aside={
            <Text variant="code" tone="inkFaint">
              {age}
            </Text>
          }
        >
          <Text variant="title" numberOfLines={2}>
            {thread.title}
          </Text>
        </Beside>
        <Text variant="caption" tone="inkSoft" numberOfLines={2}>
          {machine && <Text tone="brand">{`${machine.name} · `}</Text>}
          {thread.answering ? 'Answering…' : preview}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingVertical: space.md },
  fill: { flex: 1 },
});
