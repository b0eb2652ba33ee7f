import {useState, type ReactElement, type ReactNode, type Ref} from 'react';
import {StyleSheet, TextInput, type TextInputProps} from 'react-native';
import {sizes, spacing, typography, useTheme} from '../theme';
import {FieldFrame, type FieldProps} from './FieldFrame';

interface TextFieldProps extends FieldProps, Omit<TextInputProps, 'style' | 'onFocus'> {
  ref?: Ref<TextInput>;
  /** A control at the end of the input, such as an IconButton. */
  accessory?: ReactNode;
}

export function TextField({
  label,
  hint,
  error,
  accessory,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const {colors} = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <FieldFrame label={label} hint={hint} error={error} isFocused={isFocused}>
      <TextInput
        aria-label={label}
        placeholderTextColor={colors.secondaryText}
        onFocus={() => setIsFocused(true)}
        onBlur={event => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, inputProps.multiline && styles.multiline, {color: colors.text}]}
        {...inputProps}
      />
      {accessory}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.gap,
    fontSize: typography.body.fontSize,
    // The frame's border shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: {minHeight: 84, maxHeight: 160, textAlignVertical: 'top'},
});
