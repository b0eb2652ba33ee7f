import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../theme';
import {AppText} from './AppText';
import {FieldError} from './FieldFrame';
import {Icon} from './Icon';
import {Touchable} from './Touchable';

const ICONS = {
  checkbox: {checked: 'check-box', unchecked: 'check-box-outline-blank'},
  radio: {checked: 'radio-button-checked', unchecked: 'radio-button-unchecked'},
} as const;

interface CheckboxProps {
  label: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
  error?: string;
  role?: keyof typeof ICONS;
}

export function Checkbox({
  label,
  isChecked,
  onChange,
  error,
  role = 'checkbox',
}: CheckboxProps): ReactElement {
  return (
    <View>
      <Touchable
        role={role}
        aria-label={label}
        aria-checked={isChecked}
        onPress={() => onChange(!isChecked)}
        style={styles.row}
      >
        <Icon
          name={ICONS[role][isChecked ? 'checked' : 'unchecked']}
          size={26}
          tone={isChecked ? 'success' : 'neutral'}
        />
        <AppText>{label}</AppText>
      </Touchable>
      <FieldError error={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.gap, paddingVertical: spacing.xs},
});
