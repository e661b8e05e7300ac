import { ActivityIndicator, View } from 'react-native';
import type { Step, StepState } from '@/commands/progress';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { useSpoken } from '@/lib/speech';
import { formatClockSeconds } from '@/lib/time';
import { makeStyles, space, tint, usePalette, useTextScale } from '@/theme';

const MARK_SIZE = 22;

const MARKS = {
  done: { name: 'checkmark-circle', tone: 'good' },
  failed: { name: 'close-circle', tone: 'bad' },
  waiting: { name: 'ellipse-outline', tone: 'inkFaint' },
} as const;

const SPOKEN: Record<StepState, string | null> = {
  done: 'complete',
  active: 'in progress',
  waiting: 'not yet',
  failed: null,
};

const describe = ({ label, state, note }: Step) =>
  [label, SPOKEN[state], note].filter(Boolean).join(', ');

export function Steps({ steps }: { steps: Step[] }) {
  const styles = useStyles();
  const { brand } = usePalette();
  const active = steps.find(({ state }) => state === 'active');
  useSpoken(active && describe(active));
  const firstLine = { height: MARK_SIZE * useTextScale() };
  return (
    <View role="list" aria-label="Progress" aria-live="polite" style={styles.steps}>
      {steps.map((step, index) => {
        const { label, state, at, note } = step;
        const last = index === steps.length - 1;
        return (
          <View
            key={label}
            accessible
            role="listitem"
            aria-label={describe(step)}
            style={styles.step}
          >
            <View style={styles.rail}>
              <View style={[styles.mark, firstLine]}>
                {state === 'active' ? (
                  <ActivityIndicator color={brand} aria-hidden />
                ) : (
                  <Icon {...MARKS[state]} size={MARK_SIZE} />
                )}
              </View>
              {!last && <View style={[styles.line, state === 'done' && styles.passed]} />}
            </View>
            <View style={[styles.words, !last && styles.spaced]}>
              <View style={styles.heading}>
                <Text variant="title" tone={state === 'waiting' ? 'inkFaint' : 'ink'}>
                  {label}
                </Text>
                {at ? (
                  <Text variant="code" tone="inkSoft">
                    {formatClockSeconds(at)}
                  </Text>
                ) : null}
              </View>
              {note ? (
                <Text selectable tone={state === 'failed' ? 'bad' : 'inkSoft'}>
                  {note}
                </Text>
              ) : null}
            </View>
          </View>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles((c) => ({
  steps: { paddingVertical: space.xs },
  step: { flexDirection: 'row', gap: space.md },
  rail: { width: MARK_SIZE, alignItems: 'center' },
  mark: { justifyContent: 'center' },
  line: { flex: 1, width: 2, marginVertical: 2, borderRadius: 1, backgroundColor: c.rule },
  passed: { backgroundColor: tint(c.good, 0.45) },
  words: { flex: 1 },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  spaced: { paddingBottom: space.lg },
}));
