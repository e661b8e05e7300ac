import { View } from 'react-native';
import { useServerInfo } from '@/accounts/queries';
import { Card } from '@/components/Card';
import { CodeBlock } from '@/components/CodeBlock';
import { CopyButton } from '@/components/CopyButton';
import { SectionFallback } from '@/components/paging/SectionFallback';
import { Text } from '@/components/Text';
import { pairingSteps } from '@/fleet/pairing';
import { makeStyles, radius, space } from '@/theme';

export function PairingSteps({ code }: { code: string }) {
  const styles = useStyles();
  const server = useServerInfo();
  if (!server.data) return <SectionFallback query={server} />;
  return (
    <Card style={styles.steps}>
      {pairingSteps(server.data.publicUrl, code).map(({ title, detail, command }, index) => (
        <View key={title} style={styles.step}>
          <View style={styles.heading}>
            <View style={styles.number}>
              <Text mono tone="brand" maxFontSizeMultiplier={1.2}>
                {index + 1}
              </Text>
            </View>
            <View style={styles.words}>
              <Text variant="title">{title}</Text>
              <Text variant="caption" tone="inkSoft">
                {detail}
              </Text>
            </View>
            <CopyButton text={command} label={`Copy the command for step ${index + 1}`} />
          </View>
          <CodeBlock code={command} />
        </View>
      ))}
    </Card>
  );
}

const useStyles = makeStyles((c) => ({
  steps: { gap: space.sm, paddingTop: space.md },
  step: { gap: space.xs },
  heading: { flexDirection: 'row', alignItems: 'center', marginRight: -space.md },
  number: {
    width: 26,
    height: 26,
    marginRight: space.md,
    borderRadius: radius.pill,
    backgroundColor: c.well,
    alignItems: 'center',
    justifyContent: 'center',
  },
  words: { flex: 1 },
}));
