import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
  type ListRenderItem,
} from '@shopify/flash-list';
import { useScrollToTop } from 'expo-router';
import { useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/theme';
import { ListCell } from './ListCell';
import { ListScroller } from './ListScroller';
import { CollapsingFrame, type CollapsingProps } from './screen/CollapsingFrame';
import { column } from './screen/ScreenFrame';
import { WhileUncovered } from './WhileUncovered';

interface Props<Item> extends CollapsingProps, Omit<FlashListProps<Item>, 'onRefresh'> {
  renderItem: ListRenderItem<Item>;
  /** Between the title and the first item. */
  header?: ReactNode;
  /** In place of the items while there are none. */
  empty?: ReactNode;
  footer?: ReactNode;
}

/** A list of any length under a large title. */
export function ListScreen<Item>(props: Props<Item>) {
  const {
    title,
    subtitle,
    accessory,
    back,
    onRefresh,
    header,
    empty,
    footer,
    renderItem,
    ...list
  } = props;
  const scroller = useRef<FlashListRef<Item>>(null);
  useScrollToTop(scroller);
  return (
    <CollapsingFrame {...{ title, subtitle, accessory, back, onRefresh }}>
      {(largeTitle, scrollProps) => (
        <WhileUncovered>
          <FlashList
            ref={scroller}
            CellRendererComponent={ListCell}
            renderScrollComponent={ListScroller}
            contentContainerStyle={styles.content}
            ListHeaderComponent={
              <View style={styles.block}>
                {largeTitle}
                {header}
              </View>
            }
            ListEmptyComponent={<View style={styles.block}>{empty}</View>}
            ListFooterComponent={footer ? <View style={styles.block}>{footer}</View> : null}
            renderItem={(info) => <View style={styles.block}>{renderItem(info)}</View>}
            {...scrollProps}
            {...list}
          />
        </WhileUncovered>
      )}
    </CollapsingFrame>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: space.md },
  block: { ...column, gap: space.md, paddingBottom: space.md },
});
