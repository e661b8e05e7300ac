import { View } from 'react-native';
import { makeStyles, radius, space } from '@/theme';
import { CopyButton } from './CopyButton';
import { Text } from './Text';

interface Props {
  code: string;
  copyLabel?: string;
  /** For text that is to be copied rather than read. */
  oneLine?: boolean;
}

/** Wraps instead of scrolling sideways, so that no part of a command is out of sight. */
export function CodeBlock({ code, copyLabel, oneLine }: Props) {
  const styles = useStyles();
  return (
    <View style={styles.block}>
      <Text
        variant="code"
        selectable={!oneLine}
        numberOfLines={oneLine ? 1 : undefined}
        style={styles.code}
      >
        {code}
      </Text>
      {copyLabel ? <CopyButton text={code} label={copyLabel} /> : null}
    </View>
  );
}

const useStyles = makeStyles((c) => ({
  block: {
    flexDirection: 'row',
    backgroundColor: c.canvas,
    borderWidth: 1,
    borderColor: c.rule,
    borderRadius: radius.sm,
  },
  code: { flex: 1, padding: space.md },
}));
