import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { Rule } from './Rule';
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
        <View style={styles.title}>
          <Text variant="barTitle" role="heading" numberOfLines={1}>
            {title}
          </Text>
          {subtitle ? (
            <Text variant="caption" tone="inkSoft" numberOfLines={1} maxFontSizeMultiplier={1.5}>
              {subtitle}
            </Text>
          ) : null}
        </View>
        {accessory}
      </View>
      <Rule />
      <View style={styles.body}>{children}</View>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  bar: topBar,
  title: { flex: 1 },
  body: { ...column, flex: 1, paddingHorizontal: 0 },
});
