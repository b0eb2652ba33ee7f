import {useLayoutEffect, useState, type PropsWithChildren, type ReactElement} from 'react';
import {I18nextProvider} from 'react-i18next';
import {Appearance} from 'react-native';
import {useStore} from 'zustand';
import {useRuntime} from '../hooks/useRuntime';
import {createI18n, getPhoneLanguage} from '../i18n';
import {ThemeProvider} from '../theme';

/** Applies the chosen language and appearance, or else the phone's. */
export function PreferencesProvider({children}: PropsWithChildren): ReactElement {
  const {language, appearance} = useStore(useRuntime().preferences.state);
  const [i18n] = useState(() => createI18n(getPhoneLanguage()));

  useLayoutEffect(() => {
    i18n.changeLanguage(language === 'system' ? getPhoneLanguage() : language);
  }, [i18n, language]);

  // Set on the app rather than in the theme, so that the keyboard and the pickers follow too.
  useLayoutEffect(() => {
    Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance);
  }, [appearance]);

  return (
    <I18nextProvider i18n={i18n}>
      <ThemeProvider>{children}</ThemeProvider>
    </I18nextProvider>
  );
}
