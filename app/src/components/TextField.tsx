import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/theme';
import { IconButton } from './IconButton';
import { Input, type InputProps } from './Input';
import { Text } from './Text';

export interface TextFieldProps extends InputProps {
  label: string;
  hint?: string;
  error?: string;
}

export function TextField({ label, hint, error, secureTextEntry, ...rest }: TextFieldProps) {
  const [revealed, setRevealed] = useState(false);
  const note = error ?? hint;
  return (
    <View style={styles.field}>
      <Text variant="label" tone="inkFaint" aria-hidden>
        {label}
      </Text>
      <Input
        aria-label={label}
        accessibilityHint={note}
        invalid={error !== undefined}
        secureTextEntry={secureTextEntry && !revealed}
        trailing={
          secureTextEntry && (
            <IconButton
              variant="quiet"
              icon={revealed ? 'eye-off-outline' : 'eye-outline'}
              label={revealed ? 'Hide characters' : 'Show characters'}
              onPress={() => setRevealed(!revealed)}
            />
          )
        }
        {...rest}
      />
      {note ? (
        <Text variant="caption" tone={error ? 'bad' : 'inkSoft'} role={error ? 'alert' : undefined}>
          {note}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: space.sm, paddingBottom: space.xs } });
