import { use, useState, type ReactNode, type RefCallback } from 'react';
import { TextInput, View, type StyleProp, type TextInputProps, type ViewStyle } from 'react-native';
import { face, makeStyles, radius, size, space, usePalette, useScaledText } from '@/theme';
import { InsideSheet } from './Sheet';
import { SheetTextInput } from './SheetTextInput';

export interface InputProps extends Omit<TextInputProps, 'style'> {
  ref?: RefCallback<Pick<TextInput, 'focus'> | undefined>;
  leading?: ReactNode;
  trailing?: ReactNode;
  invalid?: boolean;
  mono?: boolean;
  /** Of the box around the text. */
  style?: StyleProp<ViewStyle>;
}

export function Input({
  leading,
  trailing,
  invalid,
  mono,
  style,
  onFocus,
  onBlur,
  ...rest
}: InputProps) {
  const styles = useStyles();
  const palette = usePalette();
  const [focused, setFocused] = useState(false);
  const sized = useScaledText([styles.entry, mono && face.mono]);
  const Entry = use(InsideSheet) ? SheetTextInput : TextInput;
  return (
    <View style={[styles.box, focused && styles.focused, invalid && styles.invalid, style]}>
      {leading && <View style={styles.leading}>{leading}</View>}
      <Entry
        aria-invalid={invalid}
        placeholderTextColor={palette.inkFaint}
        cursorColor={palette.brand}
        {...sized}
        onFocus={(event) => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
        {...rest}
      />
      {trailing}
    </View>
  );
}

const useStyles = makeStyles((c) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    backgroundColor: c.panel,
    borderWidth: 1,
    borderColor: c.rule,
    borderRadius: radius.md,
  },
  focused: { borderColor: c.brand },
  invalid: { borderColor: c.bad },
  leading: { paddingLeft: space.md, marginRight: -space.xs },
  entry: {
    ...face.regular,
    flex: 1,
    minWidth: 0,
    minHeight: size.control - 2,
    maxHeight: 3 * size.control,
    padding: space.md,
    // Below 16, Safari zooms the page when a field takes focus.
    fontSize: 16,
    color: c.ink,
    // The box's border shows focus instead.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
