import { serverAddressField } from '@pomona/protocol';
import * as z from 'zod/mini';
import { connectTo, useServerInfo } from '@/accounts/queries';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { FormFields } from '@/components/FormFields';
import { FormSheet } from '@/components/FormSheet';
import { Row } from '@/components/Row';
import { useServerForm } from '@/lib/useServerForm';
import { useServices } from '@/services/services';
import { verbatim } from './inputs';

const addressForm = {
  schema: z.object({ address: serverAddressField }),
  send: ({ address }: { address: string }) => connectTo(address),
};

const addressInput = {
  ...verbatim,
  name: 'address',
  label: 'Server address',
  placeholder: 'https://pomona.example.net',
  hint: 'The Pomona server that you run on your private mesh.',
  inputMode: 'url',
} as const;

/** The first thing a newly installed app asks. */
export function FirstServerForm() {
  const form = useServerForm({ ...addressForm, initial: { address: '' } });
  return (
    <>
      <FormFields form={form} fields={[addressInput]} />
      <Button variant="primary" label="Connect" busy={form.busy} onPress={form.submit} />
    </>
  );
}

/** Says where a password is about to go. A browser build belongs to the server that served it. */
export function ServerCard({ serverUrl }: { serverUrl: string }) {
  const fixed = useServices().serverUrl !== null;
  const { isError } = useServerInfo();
  return (
    <Card flush>
      <FormSheet
        {...addressForm}
        title="Change server"
        verb="Connect"
        initial={{ address: serverUrl }}
        fields={[addressInput]}
        opener={({ onPress }) => (
          <Row
            icon={isError ? 'cloud-offline-outline' : 'shield-checkmark-outline'}
            iconTone={isError ? 'warn' : 'brand'}
            title={isError ? 'Your server isn’t answering' : 'Your server'}
            subtitle={new URL(serverUrl).host}
            onPress={fixed ? undefined : onPress}
          />
        )}
      />
    </Card>
  );
}
