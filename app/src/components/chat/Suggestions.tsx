import type { Machine } from '@pomona/protocol';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { suggestQuestions } from '@/chat/suggestions';
import { EmptyState } from '@/components/EmptyState';
import { Icon } from '@/components/Icon';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { Section } from '@/components/Section';
import { useMachineDetail } from '@/fleet/queries';
import { space } from '@/theme';

/** On a lower screen the introduction would push the questions out of sight. */
const ROOM_FOR_INTRODUCTION = 600;

interface Props {
  machine: Machine;
  disabled: boolean;
  onAsk: (question: string) => void;
}

/** What a conversation shows before its first question. */
export function Suggestions({ machine, disabled, onAsk }: Props) {
  const detail = useMachineDetail(machine.id);
  const questions = suggestQuestions(detail.data ?? { ...machine, projects: [], recentAlerts: [] });
  const roomy = useWindowDimensions().height > ROOM_FOR_INTRODUCTION;
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[
        styles.content,
        { justifyContent: roomy ? 'space-between' : 'flex-end' },
      ]}
    >
      {roomy && (
        <EmptyState
          icon="chatbubbles-outline"
          title={`Ask ${machine.name}`}
          message="Answers come from its projects, logs, ports and disk. Nothing changes until you confirm it."
        />
      )}
      {/* The Mac's trouble comes first, so drawing these any sooner would move them under a finger. */}
      {!detail.isLoading && (
        <Section title="Suggested">
          <RowGroup>
            {questions.map((question) => (
              <Row
                key={question}
                title={question}
                trailing={<Icon name="arrow-up" tone="brand" />}
                chevron={false}
                disabled={disabled}
                onPress={() => onAsk(question)}
              />
            ))}
          </RowGroup>
        </Section>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    paddingHorizontal: space.lg,
    paddingBottom: space.sm,
  },
});
