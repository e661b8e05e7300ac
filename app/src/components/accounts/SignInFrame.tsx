import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Mark } from '@/components/Mark';
import { Rule } from '@/components/Rule';
import { BackButton } from '@/components/screen/BackButton';
import { ScreenFrame, column, topBar } from '@/components/screen/ScreenFrame';
import { Text } from '@/components/Text';
import { useSession } from '@/stores/session';
import { size, space } from '@/theme';
import { FirstServerForm, ServerCard } from './ServerAddress';

const SIGN_IN = { label: 'Sign-in', href: '/sign-in' };

interface Props {
  title: string;
  subtitle: string;
  /** Sign-in itself, which has the mark where the forms behind it have a way back. */
  front?: boolean;
  children: ReactNode;
}

export function SignInFrame({ title, subtitle, front, children }: Props) {
  const serverUrl = useSession((session) => session.serverUrl);
  return (
    <ScreenFrame title={front ? SIGN_IN.label : title} reachesBottom>
      {!front && (
        <View style={[topBar, styles.narrow]}>
          <BackButton named fallback={SIGN_IN} />
        </View>
      )}
      {!front && <Rule />}
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, styles.narrow]}
      >
        <View style={[styles.form, front && styles.centred]}>
          {front && <Mark size={72} />}
          <View style={styles.heading}>
            <Text variant="display" role="heading">
              {title}
            </Text>
            <Text tone="inkSoft">{subtitle}</Text>
          </View>
          {serverUrl ? children : <FirstServerForm />}
        </View>
        {serverUrl ? <ServerCard serverUrl={serverUrl} /> : null}
      </ScrollView>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  content: { ...column, flexGrow: 1, gap: space.lg, paddingVertical: space.lg },
  narrow: { maxWidth: size.form },
  form: { flexGrow: 1, gap: space.md },
  centred: { justifyContent: 'center', paddingTop: space.sm },
  heading: { gap: space.xs, paddingBottom: space.lg },
});
