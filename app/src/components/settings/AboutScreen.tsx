import Constants from 'expo-constants';
import { useServerInfo } from '@/accounts/queries';
import { Card } from '@/components/Card';
import { Fact } from '@/components/Fact';
import { FactCard } from '@/components/FactCard';
import { OfflineBanner } from '@/components/fleet/OfflineBanner';
import { Mark } from '@/components/Mark';
import { Notice } from '@/components/Notice';
import { Row } from '@/components/Row';
import { Screen } from '@/components/Screen';
import { Section } from '@/components/Section';
import { useMachines } from '@/fleet/queries';
import { useSession } from '@/stores/session';
import { SETTINGS } from './backTargets';

const configured = (present: boolean) => (present ? 'Configured' : 'Not configured');

export function AboutScreen() {
  const serverUrl = useSession((session) => session.serverUrl);
  const server = useServerInfo().data;
  const agents = new Set(useMachines().data?.flatMap(({ agentVersion }) => agentVersion ?? []));
  return (
    <Screen title="About" back={SETTINGS}>
      <OfflineBanner />
      <Card flush>
        <Row leading={<Mark size={52} />} title="Pomona" subtitle="Your Macs, within reach." />
      </Card>
      <Section title="Versions">
        <FactCard>
          <Fact label="App" mono>
            {Constants.expoConfig?.version}
          </Fact>
          {server && (
            <Fact label="Server" mono>
              {server.version}
            </Fact>
          )}
          {agents.size > 0 && (
            <Fact label="Agents" mono>
              {[...agents].sort().join(', ')}
            </Fact>
          )}
        </FactCard>
      </Section>
      <Section title="Your server">
        <FactCard>
          <Fact label="Address">{serverUrl}</Fact>
          {server && (
            <>
              <Fact label="Mail">{configured(server.mail)}</Fact>
              <Fact label="Chat model">{configured(server.chat)}</Fact>
              <Fact label="Push gateway">{configured(server.push)}</Fact>
            </>
          )}
        </FactCard>
      </Section>
      <Notice tone="good" icon="shield-checkmark">
        This app sends your data to your server and nowhere else.
      </Notice>
    </Screen>
  );
}
