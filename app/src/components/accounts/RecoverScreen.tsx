import { RECOVERY_COMMAND, mailCodeBody, redeemRecoveryBody } from '@pomona/protocol';
import { useState } from 'react';
import { deviceName } from '@/accounts/deviceName';
import { useServerInfo } from '@/accounts/queries';
import { carryEmail, usePrefill } from '@/accounts/usePrefill';
import { Button } from '@/components/Button';
import { CodeBlock } from '@/components/CodeBlock';
import { FormFields } from '@/components/FormFields';
import { Notice } from '@/components/Notice';
import { useServerForm } from '@/lib/useServerForm';
import { api } from '@/services/api';
import { beginSession } from '@/services/signIn';
import { codeInput, emailInput, newPasswordInput } from './inputs';
import { ResendCode } from './ResendCode';
import { SignInFrame } from './SignInFrame';

type Step = 'ask' | 'mailed' | 'hasCode';

export function RecoverScreen() {
  const { code } = usePrefill();
  const noMail = useServerInfo().data?.mail === false;
  const [step, setStep] = useState<Step>('ask');
  return (
    <SignInFrame title="Reset password" subtitle="A one-time code lets you choose a new password.">
      {step === 'mailed' && (
        <Notice tone="good" icon="mail">
          If this address has an account, a code is on its way.
        </Notice>
      )}
      {step === 'ask' && !code && !noMail ? (
        <AskForCode onDone={setStep} />
      ) : (
        <ChoosePassword noMail={noMail} />
      )}
    </SignInFrame>
  );
}

function AskForCode({ onDone }: { onDone: (step: Step) => void }) {
  const form = useServerForm({
    schema: mailCodeBody,
    initial: { email: usePrefill().email },
    send: (body) => api('POST /auth/recovery', { body }).then(() => goOn(body.email, 'mailed')),
  });

  function goOn(email: string, step: Step) {
    carryEmail(email);
    onDone(step);
  }

  return (
    <>
      <FormFields form={form} fields={[emailInput]} />
      <Button variant="primary" label="Email me a code" busy={form.busy} onPress={form.submit} />
      <Button
        variant="quiet"
        label="I already have a code"
        onPress={() => goOn(form.getValues('email'), 'hasCode')}
      />
    </>
  );
}

function ChoosePassword({ noMail }: { noMail: boolean }) {
  const prefill = usePrefill();
  const form = useServerForm({
    schema: redeemRecoveryBody,
    initial: { ...prefill, password: '', deviceName },
    send: (body) => api('POST /auth/recovery/redeem', { body }).then(beginSession),
  });
  return (
    <>
      {noMail && !prefill.code && (
        <>
          <Notice tone="brand">
            This server has no mail set up. To get a code, run this on the server, followed by your
            email address:
          </Notice>
          <CodeBlock code={RECOVERY_COMMAND} copyLabel="Copy the command" />
        </>
      )}
      <FormFields form={form} fields={[emailInput, codeInput, newPasswordInput]} />
      <Button variant="primary" label="Save and sign in" busy={form.busy} onPress={form.submit} />
      {!noMail && <ResendCode route="POST /auth/recovery" form={form} />}
    </>
  );
}
