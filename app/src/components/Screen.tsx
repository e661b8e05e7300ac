import { useScrollToTop } from 'expo-router';
import { useRef, type PropsWithChildren } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { space } from '@/theme';
import { CollapsingFrame, type CollapsingProps } from './screen/CollapsingFrame';
import { column } from './screen/ScreenFrame';

/** A scrolling page under a large title. */
export function Screen({ children, ...frame }: PropsWithChildren<CollapsingProps>) {
  const scroller = useRef<ScrollView>(null);
  useScrollToTop(scroller);
  return (
    <CollapsingFrame {...frame}>
      {(largeTitle, scrollProps) => (
        // Focusable, so that a keyboard can scroll a page that has no button on it.
        <ScrollView
          ref={scroller}
          tabIndex={0}
          contentContainerStyle={styles.content}
          {...scrollProps}
        >
          {largeTitle}
          {children}
        </ScrollView>
      )}
    </CollapsingFrame>
  );
}

const styles = StyleSheet.create({
  content: { ...column, gap: space.md, paddingBottom: space.xl },
});
