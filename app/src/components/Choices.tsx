import { View } from 'react-native';
import { haptics } from '@/lib/haptics';
import { Icon } from './Icon';
import { Row, type RowContent } from './Row';
import { RowGroup } from './RowGroup';

interface Props<Value> {
  label: string;
  options: readonly (RowContent & { value: Value })[];
  value: Value;
  onChange: (value: Value) => void;
}

/** Rows of which exactly one is chosen. */
export function Choices<Value extends string | null>({
  label,
  options,
  value: chosen,
  onChange,
}: Props<Value>) {
  return (
    <View role="radiogroup" aria-label={label}>
      <RowGroup>
        {options.map(({ value, ...content }) => (
          <Row
            key={String(value)}
            {...content}
            role="radio"
            aria-checked={value === chosen}
            chevron={false}
            trailing={
              value === chosen ? (
                <Icon name="checkmark-circle" size={24} tone="brand" />
              ) : (
                <Icon name="ellipse-outline" size={24} tone="inkFaint" />
              )
            }
            onPress={() => {
              haptics.select();
              onChange(value);
            }}
          />
        ))}
      </RowGroup>
    </View>
  );
}
