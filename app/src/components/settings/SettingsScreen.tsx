import { router } from 'expo-router';
import { signOut } from '@/accounts/queries';
import { Avatar } from '@/components/accounts/Avatar';
import { Button } from '@/components/Button';
import { ButtonRow } from '@/components/ButtonRow';
import { Card } from '@/components/Card';
import { OfflineBanner } from '@/components/fleet/OfflineBanner';
import { QuestionSheet } from '@/components/QuestionSheet';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { Screen } from '@/components/Screen';
import { Section } from '@/components/Section';
import { useOwnMachines } from '@/fleet/ownMachines';
import { countOf } from '@/lib/format';
import { deleteCache } from '@/services/storedCache';
import { useAppearanceStore } from '@/stores/appearance';
import { useUser } from '@/stores/session';
import { showToast } from '@/stores/toastStore';
import { describeRole } from '@/teams/wording';
import { appearanceOptions } from './AppearanceScreen';
import { NotificationSettings } from './NotificationSettings';

const open = (page: string) => () => router.push(`/settings/${page}`);

export function SettingsScreen() {
  const user = useUser();
  const macs = useOwnMachines().data?.length;
  const choice = useAppearanceStore((state) => state.choice);
  return (
    <Screen title="Settings">
      <OfflineBanner />
      <Card flush>
        <Row
          leading={<Avatar name={user.displayName} />}
          title={user.email}
          subtitle={describeRole(user)}
          onPress={open('account')}
        />
      </Card>
      <NotificationSettings />
      <Section title="Manage">
        <RowGroup>
          <Row
            icon="desktop-outline"
            title="Paired machines"
            subtitle={
              macs ? `${countOf(macs, 'Mac')} · rename or unpair` : 'The Macs on your own account'
            }
            onPress={open('machines')}
          />
          <Row
            icon="people-outline"
            title="Team"
            subtitle="Who may operate which Mac"
            onPress={open('team')}
          />
          <Row
            icon="time-outline"
            title="Activity"
            subtitle="Every action, and who confirmed it"
            onPress={open('activity')}
          />
          <Row
            icon="color-palette-outline"
            title="Appearance"
            subtitle={appearanceOptions.find(({ value }) => value === choice)?.subtitle}
            onPress={open('appearance')}
          />
          <Row
            icon="information-circle-outline"
            title="About"
            subtitle="Versions and your server"
            onPress={open('about')}
          />
        </RowGroup>
      </Section>
      <ButtonRow>
        <QuestionSheet
          worksOffline
          opener={(opens) => <Button label="Delete local cache" {...opens} />}
          title="Delete the local cache?"
          message="This erases the offline copy of your fleet, alerts and chats on this device. Nothing changes on your server."
          verb="Delete"
          act={() => deleteCache().then(() => showToast('Local cache deleted'))}
        />
        <QuestionSheet
          worksOffline
          opener={(opens) => <Button variant="danger" label="Sign out" {...opens} />}
          title="Sign out?"
          message="This device forgets your account and its cached data. Your Macs and their projects keep running."
          verb="Sign out"
          act={signOut}
        />
      </ButtonRow>
    </Screen>
  );
}
