import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Logo} from '../../assets/Logo';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {PlainScreen} from '../../components/PlainScreen';
import {useKeyboardVisible} from '../../hooks/useKeyboardVisible';
import {useRuntime} from '../../hooks/useRuntime';
import {useSaveFailureToast} from '../../hooks/useSaveFailureToast';
import {LANGUAGE_NAMES} from '../../i18n';
import type {SignInProblem} from '../../store/signInProblem';
import {spacing} from '../../theme';
import {SignInForm} from './SignInForm';
import {SignInProblemNotice} from './SignInProblemNotice';

export function SignInScreen({problem}: {problem: SignInProblem | null}): ReactElement {
  const {t, i18n} = useTranslation();
  const {preferences} = useRuntime();
  const showSaveFailure = useSaveFailureToast();
  const isKeyboardVisible = useKeyboardVisible();
  const otherLanguage = i18n.language === 'es' ? 'en' : 'es';
  return (
    <PlainScreen>
      {!isKeyboardVisible && (
        <View style={styles.brand}>
          <Logo />
          <AppText role="heading" variant="display">
            {t('common.appName')}
          </AppText>
          <AppText tone="neutral" isCentered>
            {t('signIn.tagline')}
          </AppText>
        </View>
      )}
      <SignInForm notice={problem && <SignInProblemNotice {...problem} />} />
      <AppText variant="caption" tone="neutral" isCentered>
        {t('signIn.loginSource')}
      </AppText>
      <View style={styles.language}>
        <Button
          variant="secondary"
          icon="language"
          label={LANGUAGE_NAMES[otherLanguage]}
          onPress={() =>
            preferences.updatePreferences({language: otherLanguage}).catch(showSaveFailure)
          }
        />
      </View>
    </PlainScreen>
  );
}

const styles = StyleSheet.create({
  brand: {alignItems: 'center', gap: spacing.sm, marginBottom: spacing.gap},
  language: {alignSelf: 'center'},
});
