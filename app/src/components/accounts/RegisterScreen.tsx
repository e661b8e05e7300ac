import { registerBody } from '@pomona/protocol';
import { deviceName } from '@/accounts/deviceName';
import { useServerInfo } from '@/accounts/queries';
import { usePrefill } from '@/accounts/usePrefill';
import { Button } from '@/components/Button';
import { FormFields } from '@/components/FormFields';
import { useServerForm } from '@/lib/useServerForm';
import { api } from '@/services/api';
import { beginSession } from '@/services/signIn';
import { codeInput, displayNameInput, emailInput, newPasswordInput } from './inputs';
import { SignInFrame } from './SignInFrame';

const codeWording = {
  setup: { label: 'Setup code', hint: 'The server printed it when it started.' },
  invite: { label: 'Invitation code', hint: 'A team’s owner makes one under Settings, Team.' },
  open: { label: 'Invitation code (optional)', hint: 'Only needed to join someone’s team.' },
};

export function RegisterScreen() {
  const signup = useServerInfo().data?.signup ?? 'invite';
  const form = useServerForm({
    schema: registerBody,
    initial: { ...usePrefill(), displayName: '', password: '', deviceName },
    send: (body) => api('POST /auth/register', { body }).then(beginSession),
  });
  return (
    <SignInFrame title="Create an account" subtitle="It lives on your server, and nowhere else.">
      <FormFields
        form={form}
        fields={[
          displayNameInput,
          emailInput,
          { ...newPasswordInput, label: 'Password' },
          { ...codeInput, ...codeWording[signup] },
        ]}
      />
      <Button variant="primary" label="Create account" busy={form.busy} onPress={form.submit} />
    </SignInFrame>
  );
}
