import { View } from 'react-native';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { TAB_ROLE } from '@/lib/tabRole';
import { makeStyles, radius, space } from '@/theme';
import type { Destination } from './destinations';

const MAX_COUNT = 99;

interface Props {
  destination: Destination;
  count: number;
  selected: boolean;
  onPress: () => void;
}

export function DestinationTab({ destination: { label, icon }, count, selected, onPress }: Props) {
  const styles = useStyles();
  const tone = selected ? 'brand' : 'inkFaint';
  const shownCount = count > MAX_COUNT ? `${MAX_COUNT}+` : String(count);
  return (
    <Touchable
      role={TAB_ROLE}
      aria-selected={selected}
      aria-label={count > 0 ? `${label}, ${shownCount} open` : label}
      onPress={onPress}
      style={styles.tab}
    >
      <View style={styles.face}>
        <Icon name={icon} size={23} tone={tone} />
        <Text variant="caption" tone={tone} maxFontSizeMultiplier={1.3} style={styles.label}>
          {label}
        </Text>
        {count > 0 && (
          <View style={styles.corner}>
            <Text weight="semibold" tone="onAccent" maxFontSizeMultiplier={1} style={styles.count}>
              {shownCount}
            </Text>
          </View>
        )}
      </View>
    </Touchable>
  );
}

const useStyles = makeStyles((c) => ({
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', paddingTop: space.xs },
  face: { alignItems: 'center' },
  label: { fontSize: 11 },
  corner: {
    position: 'absolute',
    top: -4,
    left: '50%',
    marginLeft: 3,
    width: 40,
    alignItems: 'flex-start',
  },
  count: {
    minWidth: 17,
    paddingHorizontal: space.xs,
    borderRadius: radius.md,
    overflow: 'hidden',
    backgroundColor: c.bad,
    fontSize: 10,
    lineHeight: 17,
    textAlign: 'center',
  },
}));
