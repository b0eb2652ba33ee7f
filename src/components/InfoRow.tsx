import type {ReactElement} from 'react';
import {View} from 'react-native';
import {AppText} from './AppText';
import {contentStyles} from './contentStyles';
import {Icon, type IconName} from './Icon';
import {Touchable} from './Touchable';

interface InfoRowProps {
  icon: IconName;
  label: string;
  value: string;
  detail?: string;
  onPress?: () => void;
}

export function InfoRow({icon, label, value, detail, onPress}: InfoRowProps): ReactElement {
  const content = (
    <>
      <Icon name={icon} />
      <View style={contentStyles.fill}>
        <AppText variant="caption" tone="neutral">
          {label}
        </AppText>
        <AppText variant="strong">{value}</AppText>
        {detail !== undefined && (
          <AppText variant="caption" tone="neutral">
            {detail}
          </AppText>
        )}
      </View>
    </>
  );
  if (onPress === undefined) {
    return (
      <View accessible style={contentStyles.row}>
        {content}
      </View>
    );
  }
  return (
    <Touchable
      aria-label={`${label}, ${value}`}
      onPress={() => onPress()}
      style={contentStyles.row}
    >
      {content}
      <Icon name="chevron-right" />
    </Touchable>
  );
}
