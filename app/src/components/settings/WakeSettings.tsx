import { macAddressField, type Machine } from '@pomona/protocol';
import * as z from 'zod/mini';
import { verbatim } from '@/components/accounts/inputs';
import { FormSheet } from '@/components/FormSheet';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { Section } from '@/components/Section';
import { Text } from '@/components/Text';
import { updateMachine } from '@/fleet/ownMachines';
import { blankAsNull } from '@/lib/blankAsNull';
import { RelayRow } from './RelayRow';

const addressForm = z.object({ wakeMac: blankAsNull(macAddressField) });

export function WakeSettings({ machine }: { machine: Machine }) {
  const { id, wakeMac, network } = machine;
  const address = wakeMac ?? network?.mac;
  const summary = address ? (
    <>
      <Text mono>{address}</Text> · {wakeMac ? 'set by you' : 'reported'}
    </>
  ) : (
    'None reported: enter it to wake this Mac'
  );
  return (
    <Section title="Waking">
      <RowGroup>
        <RelayRow machine={machine} />
        <FormSheet
          opener={(opens) => (
            <Row
              icon="hardware-chip-outline"
              title="Hardware address"
              subtitle={summary}
              {...opens}
            />
          )}
          title="Hardware address"
          message="Wake packets go to this address. Find it on the Mac in System Settings › Network › Details › Hardware."
          schema={addressForm}
          initial={{ wakeMac: wakeMac ?? '' }}
          fields={[
            {
              ...verbatim,
              name: 'wakeMac',
              label: 'MAC address',
              mono: true,
              placeholder: network?.mac,
              hint: 'Leave it empty to use the one that the Mac reports.',
            },
          ]}
          send={(body) => updateMachine(id, body)}
        />
      </RowGroup>
    </Section>
  );
}
