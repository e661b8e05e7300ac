import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Input } from './Input';

interface Props {
  value: string;
  onChangeText: (text: string) => void;
  placeholder: string;
}

export function SearchField({ value, onChangeText, placeholder }: Props) {
  return (
    <Input
      aria-label={placeholder}
      placeholder={placeholder}
      value={value}
      onChangeText={onChangeText}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      leading={<Icon name="search" tone="inkFaint" />}
      trailing={
        value !== '' && (
          <IconButton
            variant="quiet"
            icon="close-circle"
            label="Clear"
            onPress={() => onChangeText('')}
          />
        )
      }
    />
  );
}
