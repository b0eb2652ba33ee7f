import {useNavigation} from '@react-navigation/native';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useRecords} from '../hooks/useSession';
import {spacing} from '../theme';
import {AppText} from './AppText';
import {Avatar} from './Avatar';
import {HEADER_MAX_FONT_SCALE, HeaderBar} from './HeaderBar';
import {SkyBackdrop} from './SkyBackdrop';
import {Touchable} from './Touchable';

interface TabScreenProps {
  title: string;
  subtitle?: string;
  /** A list or ScrollView that spreads the result of `useTabScrollProps`. */
  children: ReactNode;
}

/** The frame of a tab: a header whose avatar opens Settings. */
export function TabScreen({title, subtitle, children}: TabScreenProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const caregiverName = useRecords(records => records.caregiver.displayName);
  return (
    <SkyBackdrop>
      <HeaderBar>
        <View style={styles.titles}>
          <AppText role="heading" variant="title" maxFontSizeMultiplier={HEADER_MAX_FONT_SCALE}>
            {title}
          </AppText>
          {subtitle !== undefined && (
            <AppText variant="caption" tone="neutral" maxFontSizeMultiplier={HEADER_MAX_FONT_SCALE}>
              {subtitle}
            </AppText>
          )}
        </View>
        <Touchable
          aria-label={t('common.settings')}
          onPress={() => navigation.navigate('Settings')}
          style={styles.settings}
        >
          <Avatar name={caregiverName} tone="success" />
        </Touchable>
      </HeaderBar>
      {children}
    </SkyBackdrop>
  );
}

const styles = StyleSheet.create({
  titles: {flex: 1, paddingLeft: spacing.sm},
  settings: {alignItems: 'center', justifyContent: 'center', marginRight: spacing.xs},
});
