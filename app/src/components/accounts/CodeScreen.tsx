import { redeemLinkBody } from '@pomona/protocol';
import { Linking, Platform } from 'react-native';
import { deviceName } from '@/accounts/deviceName';
import { usePrefill } from '@/accounts/usePrefill';
import { Button } from '@/components/Button';
import { FormFields } from '@/components/FormFields';
import { useServerForm } from '@/lib/useServerForm';
import { api } from '@/services/api';
import { beginSession } from '@/services/signIn';
import { codeInput, emailInput } from './inputs';
import { ResendCode } from './ResendCode';
import { SignInFrame } from './SignInFrame';

/** A mailed link only fills this form in. Mail scanners open links, so the code is spent by a tap. */
export function CodeScreen() {
  const prefill = usePrefill();
  const fromLink = prefill.code !== '';
  const form = useServerForm({
    schema: redeemLinkBody,
    initial: { ...prefill, deviceName },
    send: (body) => api('POST /auth/magic-link/redeem', { body }).then(beginSession),
  });
  return (
    <SignInFrame
      title={fromLink ? 'Finish signing in' : 'Check your email'}
      subtitle={
        fromLink
          ? 'The link filled in your code. It works once.'
          : 'If this address has an account, a link and a code are on their way. Type the code here.'
      }
    >
      <FormFields form={form} fields={[emailInput, codeInput]} />
      <Button variant="primary" label="Sign in" busy={form.busy} onPress={form.submit} />
      {/* An app can't claim the links of a server that its owner names later, so they open here. */}
      {fromLink && Platform.OS === 'web' && (
        <Button
          icon="phone-portrait-outline"
          label="Continue in the phone app"
          onPress={() =>
            void Linking.openURL(`pomona://sign-in/code#${new URLSearchParams(prefill)}`)
          }
        />
      )}
      <ResendCode route="POST /auth/magic-link" form={form} />
    </SignInFrame>
  );
}
