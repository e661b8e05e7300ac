import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button';
import { Text } from '@/components/Text';
import type { PagedList } from '@/lib/usePagedList';
import { useOnline } from '@/stores/connection';

type AnyList = PagedList<{ id: string }>;

export function loadMore(list: AnyList) {
  if (list.hasNextPage) void list.fetchNextPage({ cancelRefetch: false });
}

/** The older end of a paged list, for when scrolling there has not brought the next page. */
export function MorePages({ list }: { list: AnyList }) {
  const online = useOnline();
  const problem = online ? list.error?.message : 'Older entries need a connection.';
  return (
    <View style={styles.end}>
      <Button
        variant="quiet"
        label="Show older"
        busy={list.isFetchingNextPage}
        disabled={!online}
        onPress={() => loadMore(list)}
      />
      {problem ? (
        <Text variant="caption" tone="inkSoft">
          {problem}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({ end: { alignItems: 'center' } });
