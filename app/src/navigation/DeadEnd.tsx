import type { PropsWithChildren } from 'react';
import { ScrollView } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { column } from '@/components/screen/ScreenFrame';
import { makeStyles, size, space } from '@/theme';

/** A page with one message at its centre. It needs no navigator, which may be what failed. */
export function DeadEnd({ children }: PropsWithChildren) {
  const styles = useStyles();
  return (
    <SafeAreaView style={styles.ground}>
      <ScrollView role="main" contentContainerStyle={styles.content}>
        {children}
      </ScrollView>
    </SafeAreaView>
  );
}

const useStyles = makeStyles((c) => ({
  ground: { flex: 1, backgroundColor: c.canvas },
  content: {
    ...column,
    maxWidth: size.form,
    flexGrow: 1,
    justifyContent: 'center',
    paddingVertical: space.xxl,
  },
}));
