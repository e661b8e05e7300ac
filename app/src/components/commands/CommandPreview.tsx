import type { Command, NoteTopic, PreviewNote } from '@pomona/protocol';
import { StyleSheet, View } from 'react-native';
import { splitAtNames } from '@/commands/emphasis';
import { commandTarget, SOURCES } from '@/commands/wording';
import { CodeBlock } from '@/components/CodeBlock';
import { Fact } from '@/components/Fact';
import { type IconName } from '@/components/Icon';
import { LineIcon } from '@/components/LineIcon';
import { Notice } from '@/components/Notice';
import { Section } from '@/components/Section';
import { Text } from '@/components/Text';
import { useTicking } from '@/lib/clock';
import { formatTimer } from '@/lib/time';
import { useUser } from '@/stores/session';
import { space } from '@/theme';

const TOPIC_ICONS = {
  projects: 'layers',
  apps: 'document-text',
  filevault: 'lock-closed',
  login: 'person-circle',
  server: 'server',
  relay: 'moon',
  network: 'wifi',
  battery: 'battery-half',
  ports: 'git-network',
  process: 'hardware-chip',
  fix: 'build',
  data: 'trash',
} as const satisfies Record<NoteTopic, IconName>;

/** Exactly what Confirm would do, in the server's words. */
export function CommandPreview({ command }: { command: Command }) {
  const { preview, deadlineAt } = command;
  const requester = useUser().id === command.requestedBy ? 'You' : command.requestedByName;
  const timeLeft = useTicking((now) => deadlineAt && formatTimer(Date.parse(deadlineAt) - now));
  const warningsLast = [...preview.notes].sort((a, b) => Number(a.warning) - Number(b.warning));
  return (
    <>
      <CodeBlock code={preview.commandLine} />
      <View style={styles.facts}>
        <Fact label="Target">{commandTarget(command)}</Fact>
        <Fact label="Requested by">{`${requester} · ${SOURCES[command.source]}`}</Fact>
        <Fact label="Expires in" mono>
          {timeLeft}
        </Fact>
      </View>
      <Section title="What it affects">
        {warningsLast.map((note) => (
          <Note key={note.text} note={note} />
        ))}
      </Section>
    </>
  );
}

function Note({ note: { text, names, topic, warning } }: { note: PreviewNote }) {
  if (warning) {
    return (
      <Notice tone="warn" icon={TOPIC_ICONS[topic]}>
        {text}
      </Notice>
    );
  }
  return (
    <View style={styles.effect}>
      <LineIcon beside="body" name={`${TOPIC_ICONS[topic]}-outline`} />
      <Text style={styles.sentence}>
        {splitAtNames(text, names).map((part, index) =>
          index % 2 ? (
            <Text key={index} weight="semibold">
              {part}
            </Text>
          ) : (
            part
          ),
        )}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  facts: { gap: space.sm },
  effect: { flexDirection: 'row', gap: space.sm, paddingBottom: space.xs },
  sentence: { flex: 1 },
});
