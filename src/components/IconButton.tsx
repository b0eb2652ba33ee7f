import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {radius, useTheme} from '../theme';
import {Icon, type IconName} from './Icon';
import {Touchable} from './Touchable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  isFilled?: boolean;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  isFilled = false,
  isDisabled = false,
}: IconButtonProps): ReactElement {
  const {colors} = useTheme();
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, isFilled && {backgroundColor: colors.inset}]}
    >
      <Icon name={icon} size={24} color={colors.text} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill},
});
