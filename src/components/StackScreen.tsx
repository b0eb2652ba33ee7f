import {useNavigation} from '@react-navigation/native';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {KeyboardAvoidingView, ScrollView} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {spacing} from '../theme';
import {ActionBar} from './ActionBar';
import {AppText} from './AppText';
import {Divider} from './Card';
import {contentStyles} from './contentStyles';
import {HEADER_MAX_FONT_SCALE, HeaderBar} from './HeaderBar';
import {IconButton} from './IconButton';
import {SkyBackdrop} from './SkyBackdrop';

interface StackScreenProps {
  title: string;
  /** The main action, fixed at the bottom. */
  footer?: ReactNode;
  children: ReactNode;
}

/** The frame of a pushed screen: a header with Back, and scrolling content. */
export function StackScreen({title, footer, children}: StackScreenProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const paddingBottom = spacing.gutter + (footer ? 0 : insets.bottom);
  return (
    <SkyBackdrop>
      <KeyboardAvoidingView behavior="padding" style={contentStyles.fill}>
        <HeaderBar>
          <IconButton icon="arrow-back" label={t('common.back')} onPress={navigation.goBack} />
          <AppText role="heading" variant="heading" maxFontSizeMultiplier={HEADER_MAX_FONT_SCALE}>
            {title}
          </AppText>
        </HeaderBar>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[contentStyles.column, contentStyles.stack, {paddingBottom}]}
        >
          {children}
        </ScrollView>
        {footer ? (
          <>
            <Divider />
            <ActionBar>{footer}</ActionBar>
          </>
        ) : null}
      </KeyboardAvoidingView>
    </SkyBackdrop>
  );
}
