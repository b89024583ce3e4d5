import { useState, type Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { colors, radius, sizes, space, typography } from '../theme';

// No maxLength: cutting text while it is being composed breaks Japanese input.
export interface InputProps extends Omit<TextInputProps, 'maxLength'> {
  label: string;
  isInvalid?: boolean;
  ref?: Ref<TextInput>;
}

export function Input({ label, isInvalid, style, onFocus, onBlur, ...props }: InputProps) {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <TextInput
      aria-label={label}
      placeholderTextColor={colors.secondary}
      selectionColor={colors.accent}
      keyboardAppearance="dark"
      {...props}
      onFocus={event => {
        setIsFocused(true);
        onFocus?.(event);
      }}
      onBlur={event => {
        setIsFocused(false);
        onBlur?.(event);
      }}
      style={[
        styles.input,
        props.multiline && styles.multiline,
        isFocused && styles.focused,
        isInvalid && styles.invalid,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    minHeight: sizes.touch,
    paddingHorizontal: space.md,
    paddingVertical: 10,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.inset,
    outlineStyle: 'solid',
    outlineWidth: 0,
    backgroundColor: colors.inset,
    color: colors.title,
    fontSize: typography.body.fontSize,
  },
  multiline: { minHeight: 110, lineHeight: typography.body.lineHeight, textAlignVertical: 'top' },
  focused: { borderColor: colors.secondary },
  invalid: { borderColor: colors.error },
});
