import {useState, type ReactElement} from 'react';
import {View} from 'react-native';
import {Checkbox} from '../../components/Checkbox';
import type {IconName} from '../../components/Icon';
import {InfoRow} from '../../components/InfoRow';
import {ModalSheet} from '../../components/Sheet';

interface PreferenceRowProps<Value extends string> {
  icon: IconName;
  label: string;
  optionLabels: Record<Value, string>;
  value: Value;
  onChange: (value: Value) => void;
}

export function PreferenceRow<Value extends string>({
  icon,
  label,
  optionLabels,
  value,
  onChange,
}: PreferenceRowProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);

  function selectOption(option: Value): void {
    setIsOpen(false);
    onChange(option);
  }

  return (
    <View>
      <InfoRow
        icon={icon}
        label={label}
        value={optionLabels[value]}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ModalSheet title={label} onClose={() => setIsOpen(false)}>
          <View role="radiogroup" aria-label={label}>
            {(Object.keys(optionLabels) as Value[]).map(option => (
              <Checkbox
                key={option}
                role="radio"
                label={optionLabels[option]}
                isChecked={option === value}
                onChange={() => selectOption(option)}
              />
            ))}
          </View>
        </ModalSheet>
      )}
    </View>
  );
}
