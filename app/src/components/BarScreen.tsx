import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { BackButton } from './screen/BackButton';
import { ScreenFrame, column, topBar, type ScreenHeading } from './screen/ScreenFrame';
import { Text } from './Text';

/** A full-height screen under a fixed compact bar, for content that scrolls by its own rules. */
export function BarScreen({
  title,
  subtitle,
  accessory,
  back,
  children,
}: PropsWithChildren<ScreenHeading>) {
  return (
    <ScreenFrame title={title} reachesBottom>
      <View style={styles.bar}>
        {back && <BackButton fallback={back} />}
        <Text variant="barTitle" role="heading" numberOfLines={1} style={styles.title}>
          {title}
          {subtitle ? (
            <Text variant="body" tone="inkSoft" maxFontSizeMultiplier={1.5}>
              {' '}
              {subtitle}
            </Text>
          ) : null}
        </Text>
        {accessory}
      </View>
      <View style={styles.body}>{children}</View>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  bar: topBar,
  title: { flex: 1 },
  body: { ...column, flex: 1, paddingHorizontal: 0 },
});
