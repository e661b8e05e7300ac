import { loginBody } from '@pomona/protocol';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { deviceName } from '@/accounts/deviceName';
import { useServerInfo } from '@/accounts/queries';
import { carryEmail } from '@/accounts/usePrefill';
import { Button } from '@/components/Button';
import { ButtonRow } from '@/components/ButtonRow';
import { FormFields } from '@/components/FormFields';
import { Notice } from '@/components/Notice';
import { Text } from '@/components/Text';
import { useServerForm } from '@/lib/useServerForm';
import { api } from '@/services/api';
import { beginSession } from '@/services/signIn';
import { useSession } from '@/stores/session';
import { emailInput, passwordInput } from './inputs';
import { SignInFrame } from './SignInFrame';

export function SignInScreen() {
  const { data: server } = useServerInfo();
  const isNew = server?.signup === 'setup';
  const expired = useSession((session) => (session.expired ? session.lastUser : null));
  const form = useServerForm({
    schema: loginBody,
    initial: { email: expired?.email ?? '', password: '', deviceName },
    send: (body) => api('POST /auth/login', { body }).then(beginSession),
  });

  function goTo(step: 'code' | 'recover' | 'register') {
    carryEmail(form.getValues('email'));
    router.push(`/sign-in/${step}`);
  }

  const mailLink = useMutation({
    async mutationFn() {
      form.clearErrors();
      if (!(await form.trigger('email', { shouldFocus: true }))) return;
      await api('POST /auth/magic-link', { body: { email: form.getValues('email') } });
      goTo('code');
    },
    onError: form.refuse,
  });

  return (
    <SignInFrame front title="Pomona" subtitle="Your Macs, within reach.">
      {expired && <Notice tone="warn">Your session has ended. Sign in again.</Notice>}
      {isNew && (
        <>
          <Notice tone="brand">This server has no account yet.</Notice>
          <Button variant="primary" label="Create an account" onPress={() => goTo('register')} />
        </>
      )}
      <FormFields form={form} fields={[emailInput, passwordInput]} />
      <Button
        variant={isNew ? 'plain' : 'primary'}
        label="Sign in"
        busy={form.busy}
        onPress={form.submit}
      />
      <Button
        icon="mail-outline"
        label="Email me a sign-in link"
        disabled={server?.mail === false}
        busy={mailLink.isPending}
        onPress={mailLink.mutate}
      />
      {server?.mail === false && (
        <Text variant="caption" tone="inkSoft">
          Sign-in links are unavailable: this server has no mail set up.
        </Text>
      )}
      <ButtonRow>
        {!isNew && (
          <Button variant="quiet" label="Create an account" onPress={() => goTo('register')} />
        )}
        <Button variant="quiet" label="Forgot password?" onPress={() => goTo('recover')} />
      </ButtonRow>
    </SignInFrame>
  );
}
