import { StyleSheet, View } from 'react-native';
import { space } from '@/theme';
import { Text } from './Text';

export function SectionLabel({ title, detail }: { title: string; detail?: string }) {
  return (
    <View style={styles.line}>
      <Text variant="label" tone="inkFaint" role="heading" aria-level={2}>
        {title}
      </Text>
      {detail ? (
        <Text variant="label" tone="inkFaint">
          {detail}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: space.md,
    paddingTop: space.xs,
  },
});
