import type { ChatThread } from '@pomona/protocol';
import { useRef } from 'react';
import { ActivityIndicator, ScrollView, StyleSheet, View } from 'react-native';
import { useChatProgress } from '@/chat/events';
import { useMessages } from '@/chat/queries';
import { MorePages } from '@/components/paging/MorePages';
import { PaneFallback } from '@/components/paging/PaneFallback';
import { Text } from '@/components/Text';
import { DISMISS_ON_DRAG } from '@/lib/keyboard';
import { useOnline } from '@/stores/connection';
import { space, usePalette } from '@/theme';
import { Message } from './Message';

export function MessageList({ thread }: { thread: ChatThread }) {
  const list = useMessages(thread.id);
  const scroller = useRef<ScrollView>(null);
  const seen = useRef({ offset: 0, height: 0, following: true, oldestId: '', questionId: '' });
  if (!list.data) return <PaneFallback query={list} subject="conversation" />;

  // A failure is of interest only until the question is retried or another is asked.
  const messages = list.data
    .filter(({ failed }, index) => !failed || (index === 0 && !thread.answering))
    .reverse();
  const oldestId = messages[0]?.id ?? '';
  const questionId = list.data.find(({ role }) => role === 'user')?.id ?? '';

  function keepPlace(height: number) {
    const before = seen.current;
    const following = before.following || questionId !== before.questionId;
    seen.current = { ...before, height, following, oldestId, questionId };
    if (following) scroller.current?.scrollToEnd({ animated: false });
    else if (oldestId !== before.oldestId) {
      scroller.current?.scrollTo({ y: before.offset + height - before.height, animated: false });
    }
  }

  return (
    <ScrollView
      ref={scroller}
      role="log"
      aria-label="Messages"
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode={DISMISS_ON_DRAG}
      scrollEventThrottle={16}
      onContentSizeChange={(_width, height) => keepPlace(height)}
      onLayout={() => keepPlace(seen.current.height)}
      onScroll={({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) => {
        const atEnd = contentSize.height - contentOffset.y - layoutMeasurement.height < space.xl;
        const following =
          atEnd || (seen.current.following && contentOffset.y >= seen.current.offset);
        seen.current = { ...seen.current, offset: contentOffset.y, following };
      }}
    >
      {list.hasNextPage && <MorePages list={list} />}
      {messages.map((message) => (
        <Message key={message.id} message={message} />
      ))}
      {thread.answering && <Progress threadId={thread.id} />}
    </ScrollView>
  );
}

function Progress({ threadId }: { threadId: string }) {
  const palette = usePalette();
  const online = useOnline();
  const step = useChatProgress((steps) => steps[threadId]) ?? 'Thinking…';
  return (
    <View role="status" style={styles.progress}>
      {online && <ActivityIndicator size="small" color={palette.brand} aria-hidden />}
      <Text variant="caption" tone="inkSoft" style={styles.step}>
        {online ? step : 'The answer will be here when you are back online.'}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  progress: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
  step: { flex: 1 },
});
