import type { LogLine } from '@pomona/protocol';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useEffectEvent, useRef } from 'react';
import { StyleSheet, type NativeScrollEvent } from 'react-native';
import { ListCell } from '@/components/ListCell';
import { DISMISS_ON_DRAG } from '@/lib/keyboard';
import { size, space } from '@/theme';
import { LogRow } from './LogRow';

/** How far from the last line, in points, still counts as being there. */
const END_SLACK = 24;

const isAtEnd = ({ contentOffset, contentSize, layoutMeasurement }: NativeScrollEvent) =>
  contentSize.height - contentOffset.y - layoutMeasurement.height < END_SLACK;

interface Props {
  lines: LogLine[];
  highlight: RegExp | null;
  originOf?: (line: LogLine) => string | undefined;
  /** Keeps the last line in view. */
  following: boolean;
  onLeaveEnd: () => void;
  onReachEnd: () => void;
}

export function LogList({ lines, highlight, originOf, following, onLeaveEnd, onReachEnd }: Props) {
  const list = useRef<FlashListRef<LogLine>>(null);
  const last = useRef({ offset: 0, height: 0 });

  function follow() {
    if (following) list.current?.getNativeScrollRef()?.scrollToEnd({ animated: false });
  }

  // A full tail keeps its height as lines replace each other, so size alone is not enough.
  const onNewLines = useEffectEvent(follow);
  useEffect(() => onNewLines(), [following, lines]);

  function onScroll(scroll: NativeScrollEvent) {
    const now = { offset: scroll.contentOffset.y, height: scroll.contentSize.height };
    // The offset also moves when lines come and go. Only at the same height was it the reader.
    const moved = now.height === last.current.height ? now.offset - last.current.offset : 0;
    last.current = now;
    if (moved < 0 && !isAtEnd(scroll)) onLeaveEnd();
    if (moved > 0 && isAtEnd(scroll)) onReachEnd();
  }

  return (
    <FlashList
      ref={list}
      role="log"
      aria-label="Log lines"
      aria-live="off"
      tabIndex={0}
      CellRendererComponent={ListCell}
      // A flood replaces every drawn row at each redraw, so few are drawn out of sight.
      drawDistance={following ? 40 : 250}
      data={lines}
      keyExtractor={(line) => line.id}
      renderItem={({ item }) => (
        <LogRow line={item} origin={originOf?.(item)} highlight={highlight} />
      )}
      initialScrollIndex={lines.length - 1}
      maintainVisibleContentPosition={{ disabled: following }}
      onContentSizeChange={follow}
      onLayout={follow}
      onScroll={({ nativeEvent }) => onScroll(nativeEvent)}
      // A finger starts too slowly to escape a busy log, so its first touch lets go of the end.
      onScrollBeginDrag={onLeaveEnd}
      onScrollEndDrag={({ nativeEvent }) => isAtEnd(nativeEvent) && onReachEnd()}
      keyboardDismissMode={DISMISS_ON_DRAG}
      contentContainerStyle={following ? styles.end : styles.clearOfButton}
    />
  );
}

const styles = StyleSheet.create({
  end: { paddingBottom: space.md },
  clearOfButton: { paddingBottom: size.control + space.xl },
});
