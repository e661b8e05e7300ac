import { changePasswordBody, deleteAccountBody, updateMeBody } from '@pomona/protocol';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { deleteAccount, updateAccount, useServerInfo } from '@/accounts/queries';
import { Button } from '@/components/Button';
import { OfflineNotices } from '@/components/settings/OfflineNotices';
import { FormSheet } from '@/components/FormSheet';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { Screen } from '@/components/Screen';
import { Section } from '@/components/Section';
import { SETTINGS } from '@/components/settings/backTargets';
import { SwitchRow } from '@/components/SwitchRow';
import { api } from '@/services/api';
import { useOnline } from '@/stores/connection';
import { useUser } from '@/stores/session';
import { showFailure, showToast } from '@/stores/toastStore';
import { displayNameInput, newPasswordInput, passwordInput } from './inputs';

export function AccountScreen() {
  const { email, displayName, role } = useUser();
  return (
    <Screen title="Account" subtitle={email} back={SETTINGS}>
      <OfflineNotices />
      <RowGroup>
        <FormSheet
          opener={(opens) => (
            <Row icon="person-outline" title="Name" subtitle={displayName} {...opens} />
          )}
          title="Change your name"
          message="Your team sees it beside the actions that you request and confirm."
          schema={updateMeBody}
          initial={{ displayName }}
          fields={[displayNameInput]}
          send={updateAccount}
        />
        <CriticalMailSwitch />
      </RowGroup>
      <Section title="Security">
        <RowGroup>
          <FormSheet
            opener={(opens) => (
              <Row
                icon="key-outline"
                title="Change password"
                subtitle="Signs out your other devices"
                {...opens}
              />
            )}
            title="Change password"
            schema={changePasswordBody}
            initial={{ currentPassword: '', newPassword: '' }}
            fields={[
              { ...passwordInput, name: 'currentPassword', label: 'Current password' },
              { ...newPasswordInput, name: 'newPassword' },
            ]}
            send={(body) =>
              api('PUT /me/password', { body }).then(() => showToast('Password changed'))
            }
          />
          <Row
            icon="phone-portrait-outline"
            title="Signed-in devices"
            subtitle="See them, and sign one out from here"
            onPress={() => router.push('/settings/devices')}
          />
        </RowGroup>
      </Section>
      <FormSheet
        destructive
        opener={(opens) => (
          <Button variant="danger" icon="trash-outline" label="Delete account" {...opens} />
        )}
        title="Delete your account?"
        message={`This unpairs your Macs${role === 'owner' ? ', ends your team' : ''} and erases your history and chats. Projects keep running. This can’t be undone.`}
        verb="Delete"
        schema={deleteAccountBody}
        initial={{ password: '' }}
        fields={[passwordInput]}
        send={deleteAccount}
      />
    </Screen>
  );
}

function CriticalMailSwitch() {
  const user = useUser();
  const online = useOnline();
  const noMail = useServerInfo().data?.mail === false;
  const saving = useMutation({
    mutationFn: (emailCriticalAlerts: boolean) => updateAccount({ emailCriticalAlerts }),
    onError: showFailure,
  });
  return (
    <SwitchRow
      icon="mail-outline"
      title="Email critical alerts"
      subtitle={noMail ? 'This server has no mail set up' : 'Reaches you while the app is closed'}
      value={saving.isPending ? saving.variables : user.emailCriticalAlerts && !noMail}
      onChange={saving.mutate}
      disabled={noMail || !online}
    />
  );
}
