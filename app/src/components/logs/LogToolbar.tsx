import type { LogLevel } from '@pomona/protocol';
import { setStringAsync } from 'expo-clipboard';
import { Share, StyleSheet, useWindowDimensions, View } from 'react-native';
import { IconButton } from '@/components/IconButton';
import { SearchField } from '@/components/SearchField';
import { Segmented } from '@/components/Segmented';
import { countOf } from '@/lib/format';
import type { LevelFilter } from '@/logs/search';
import { showToast } from '@/stores/toastStore';
import { size, space } from '@/theme';

interface Props {
  search: string;
  onSearch: (text: string) => void;
  level: LevelFilter;
  onLevel: (level: LevelFilter) => void;
  counts: Record<LogLevel, number>;
  /** The lines on show, as text. Left out while there are none. */
  exportLines?: () => string[];
}

async function copy(lines: string[]) {
  if (await setStringAsync(lines.join('\n'))) showToast(`Copied ${countOf(lines.length, 'line')}`);
  else showToast('Copying is blocked. Select the lines instead.', 'bad');
}

function share(lines: string[]) {
  Share.share({ message: lines.join('\n') }).catch((error: Error) => {
    // A browser reports a dismissed share sheet as an error.
    if (error.name !== 'AbortError') showToast('Sharing isn’t available. Copy instead.', 'bad');
  });
}

export function LogToolbar({ search, onSearch, level, onLevel, counts, exportLines }: Props) {
  const wide = useWindowDimensions().width > size.column;
  return (
    <View style={[styles.toolbar, wide && styles.line]}>
      <View style={[styles.line, wide && styles.half]}>
        <View style={styles.search}>
          <SearchField placeholder="Search logs" value={search} onChangeText={onSearch} />
        </View>
        <IconButton
          variant="quiet"
          icon="copy-outline"
          label="Copy lines"
          disabled={!exportLines}
          onPress={() => exportLines && void copy(exportLines())}
        />
        <IconButton
          variant="quiet"
          icon="share-outline"
          label="Share lines"
          disabled={!exportLines}
          onPress={() => exportLines && share(exportLines())}
        />
      </View>
      <View style={wide && styles.half}>
        <Segmented<LevelFilter>
          label="Level"
          value={level}
          onChange={onLevel}
          options={[
            { value: 'all', label: 'All' },
            { value: 'info', label: 'Info' },
            { value: 'warn', label: 'Warn', count: counts.warn },
            { value: 'error', label: 'Error', count: counts.error },
          ]}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: { gap: space.sm },
  half: { flex: 1 },
  line: { flexDirection: 'row', alignItems: 'center' },
  search: { flex: 1, marginRight: space.xs },
});
