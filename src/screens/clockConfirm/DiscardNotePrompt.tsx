import {useNavigation, usePreventRemove, type NavigationAction} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';
import {useWatch, type Control} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Keyboard, StyleSheet, View} from 'react-native';
import type {ClockAnswers} from '../../../domain/clockAnswers';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {Sheet} from '../../components/Sheet';

interface DiscardNotePromptProps {
  control: Control<ClockAnswers>;
  isEnabled: boolean;
}

/**
 * Asks before the screen closes with a typed note that is not saved. It is no Modal, because
 * leaving would then dismiss two native modals at once on iOS.
 */
export function DiscardNotePrompt({
  control,
  isEnabled,
}: DiscardNotePromptProps): ReactElement | null {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const note = useWatch({control, name: 'note'});
  const [preventedAction, setPreventedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(isEnabled && note.trim() !== '', ({data}) => {
    Keyboard.dismiss();
    setPreventedAction(data.action);
  });

  if (preventedAction === null) {
    return null;
  }
  return (
    <View aria-modal style={StyleSheet.absoluteFill}>
      <Sheet
        title={t('clock.discard.title')}
        onClose={() => setPreventedAction(null)}
        footer={
          <>
            <Button label={t('clock.discard.stay')} onPress={() => setPreventedAction(null)} />
            <Button
              variant="danger"
              label={t('clock.discard.leave')}
              onPress={() => navigation.dispatch(preventedAction)}
            />
          </>
        }
      >
        <AppText>{t('clock.discard.body')}</AppText>
      </Sheet>
    </View>
  );
}
