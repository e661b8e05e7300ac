import type { PropsWithChildren } from 'react';
import { ScrollView } from 'react-native';
import { column } from '@/components/screen/ScreenFrame';
import { makeStyles, size, space } from '@/theme';

/** A page with one message at its centre. It needs no navigator, which may be what failed. */
export function DeadEnd({ children }: PropsWithChildren) {
  const styles = useStyles();
  return (
    <ScrollView role="main" style={styles.ground} contentContainerStyle={styles.content}>
      {children}
    </ScrollView>
  );
}

const useStyles = makeStyles((c) => ({
  ground: { backgroundColor: c.canvas },
  content: {
    ...column,
    maxWidth: size.form,
    flexGrow: 1,
    justifyContent: 'center',
    paddingVertical: space.xxl,
  },
}));
