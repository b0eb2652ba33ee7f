import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Logo} from '../../assets/Logo';
import {SkyBackdrop} from '../../components/SkyBackdrop';

export function LaunchScreen(): ReactElement {
  const {t} = useTranslation();
  return (
    <SkyBackdrop>
      <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.content}>
        <Logo />
      </View>
    </SkyBackdrop>
  );
}

const styles = StyleSheet.create({
  content: {flex: 1, alignItems: 'center', justifyContent: 'center'},
});
