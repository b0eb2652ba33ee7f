import {Picker} from '@react-native-picker/picker';
import type {ReactElement} from 'react';
import {Platform, StyleSheet} from 'react-native';
import {sizes, spacing, typography, useTheme} from '../theme';
import {FieldFrame, type FieldProps} from './FieldFrame';

export interface SelectOption<Value extends string> {
  value: Value;
  label: string;
}

interface SelectFieldProps<Value extends string> extends FieldProps {
  /** The label of the first row, whose value is null. Omit it when `value` is never null. */
  placeholder?: string;
  options: readonly SelectOption<Value>[];
  value: Value | null;
  onChange: (value: Value | null) => void;
}

const PLACEHOLDER_VALUE = '';

const PLATFORM_PROPS = Platform.select({
  android: {mode: 'dropdown' as const, numberOfLines: 3},
  ios: {numberOfLines: 2},
});

/** A dropdown on Android and an inline wheel on iOS. Both size the frame themselves. */
export function SelectField<Value extends string>({
  placeholder,
  options,
  value,
  onChange,
  ...fieldProps
}: SelectFieldProps<Value>): ReactElement {
  const {colors} = useTheme();
  return (
    <FieldFrame {...fieldProps}>
      <Picker<string>
        {...PLATFORM_PROPS}
        accessibilityLabel={fieldProps.label}
        selectedValue={value ?? PLACEHOLDER_VALUE}
        onValueChange={selected =>
          onChange(options.find(option => option.value === selected)?.value ?? null)
        }
        dropdownIconColor={colors.secondaryText}
        itemStyle={[styles.wheel, {color: colors.text}]}
        style={[styles.picker, {color: colors.text, backgroundColor: colors.card}]}
      >
        {placeholder !== undefined && (
          <Picker.Item label={placeholder} value={PLACEHOLDER_VALUE} color={colors.secondaryText} />
        )}
        {options.map(option => (
          <Picker.Item
            key={option.value}
            label={option.label}
            value={option.value}
            color={colors.text}
          />
        ))}
      </Picker>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  picker: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    marginHorizontal: spacing.sm,
    borderWidth: 0,
    fontSize: typography.body.fontSize,
  },
  // Three rows instead of the default 216 points, so that a sheet's other content stays in view.
  wheel: {height: 132, fontSize: typography.heading.fontSize},
});
