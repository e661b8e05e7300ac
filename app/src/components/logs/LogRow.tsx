import type { LogEntry } from '@pomona/protocol';
import { Text, View } from 'react-native';
import { countOf } from '@/lib/format';
import { formatClockSeconds } from '@/lib/time';
import { splitMatches } from '@/logs/search';
import { makeStyles, space, tint, typeScale, useCramped, useScaledText } from '@/theme';

const LEVEL_MARKS = { info: 'I', warn: 'W', error: 'E' } as const;

interface Props {
  line: LogEntry;
  /** Who printed it, in a log that mixes several. */
  origin?: string;
  highlight?: RegExp | null;
  maxRows?: number;
}

/** Drawn by the screenful many times a second, so it uses bare text with ready-made styles. */
export function LogRow({ line: { ts, level, text, skipped }, origin, highlight, maxRows }: Props) {
  const styles = useStyles();
  const cramped = useCramped();
  const stamp = useScaledText(styles.stamp, 1.2);
  const words = useScaledText(
    skipped ? styles.skipped : [styles.text, !cramped && styles.fill, styles[level]],
  );
  if (skipped) {
    return (
      <Text {...words}>
        {`${countOf(skipped, 'line')} skipped${origin ? ` from ${origin}` : ''}`}
      </Text>
    );
  }
  return (
    <View style={[styles.row, !cramped && styles.across, level === 'error' && styles.errorRow]}>
      <Text {...stamp}>
        {formatClockSeconds(ts)}{' '}
        {level === 'info' ? (
          LEVEL_MARKS.info
        ) : (
          <Text style={styles[level]}>{LEVEL_MARKS[level]}</Text>
        )}
      </Text>
      <Text
        // Android can't shorten text that can be selected.
        selectable={maxRows === undefined}
        numberOfLines={maxRows}
        {...words}
      >
        {origin ? <Text style={styles.origin}>{`${origin} `}</Text> : null}
        {highlight
          ? splitMatches(text, highlight).map((part, index) => (
              <Text key={index} style={part.match && styles.match}>
                {part.text}
              </Text>
            ))
          : text}
      </Text>
    </View>
  );
}

const type = { ...typeScale.code, fontSize: 11.5, lineHeight: 17 };

const useStyles = makeStyles((c) => ({
  across: { flexDirection: 'row', gap: space.sm },
  row: { paddingHorizontal: space.lg, paddingVertical: 2 },
  errorRow: { backgroundColor: tint(c.bad, 0.07) },
  stamp: { ...type, flexShrink: 0, color: c.inkFaint },
  text: type,
  fill: { flex: 1, minWidth: 0 },
  info: { color: c.ink },
  warn: { color: c.warn },
  error: { color: c.bad },
  origin: { color: c.brand },
  match: { color: c.onAccent, backgroundColor: c.brand },
  skipped: {
    ...type,
    color: c.inkSoft,
    backgroundColor: c.well,
    textAlign: 'center',
    paddingVertical: 2,
  },
}));
