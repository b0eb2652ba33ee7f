import {zodResolver} from '@hookform/resolvers/zod';
import {useNavigation} from '@react-navigation/native';
import {useEffect, useRef, useState, type ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import type {ScrollView} from 'react-native';
import {
  createClockAnswersSchema,
  EMPTY_CLOCK_ANSWERS,
  type ClockAnswers,
} from '../../../domain/clockAnswers';
import {getClockRequirements, type ClockTarget} from '../../../domain/clockAttempt';
import type {VisitView} from '../../../domain/visitView';
import {Button} from '../../components/Button';
import {FieldError} from '../../components/FieldFrame';
import {Sheet} from '../../components/Sheet';
import {useFormatters} from '../../hooks/useFormatters';
import {useLocationFix} from '../../hooks/useLocationFix';
import {useRuntime} from '../../hooks/useRuntime';
import {useRecords, useSession} from '../../hooks/useSession';
import {useToast} from '../../hooks/useToast';
import {getClientName} from '../../i18n/visitText';
import {ClockQuestions} from './ClockQuestions';
import {DiscardNotePrompt} from './DiscardNotePrompt';
import {LocationPanel} from './LocationPanel';

interface ClockSheetProps {
  target: ClockTarget;
  visit: VisitView;
  time: number;
  /** Stays true after a successful save. */
  isSaving: boolean;
  onSavingChange: (isSaving: boolean) => void;
}

export function ClockSheet({
  target,
  visit,
  time,
  isSaving,
  onSavingChange,
}: ClockSheetProps): ReactElement {
  const {t} = useTranslation();
  const {formatTime} = useFormatters();
  const navigation = useNavigation();
  const showToast = useToast();
  const session = useSession();
  const {haptics, clock} = useRuntime().device;
  const agency = useRecords(records => records.agency);
  const location = useLocationFix();
  const [hasSaveFailed, setHasSaveFailed] = useState(false);
  const [isSaved, setIsSaved] = useState(false);
  const isSubmitting = useRef(false);
  const scrollRef = useRef<ScrollView>(null);

  // `time` advances once a minute, and a limit can pass between that and the tap.
  const requirements = getClockRequirements(
    target.type,
    visit,
    location.fix,
    agency,
    clock.getTime(),
  );
  const answersSchema = createClockAnswersSchema(requirements);
  const {control, formState, getValues, trigger} = useForm<ClockAnswers>({
    mode: 'onChange',
    defaultValues: EMPTY_CLOCK_ANSWERS,
    resolver: zodResolver(answersSchema),
  });

  useEffect(() => {
    if (isSaved) {
      navigation.goBack();
    }
  }, [isSaved, navigation]);

  async function confirmEvent(): Promise<void> {
    if (isSubmitting.current || location.retakeIfStale()) {
      return;
    }
    isSubmitting.current = true;
    onSavingChange(true);
    const result = await session.recordClockEvent(target, location.fix, getValues());
    setHasSaveFailed(result.status === 'failed');
    if (result.status === 'saved') {
      haptics.signalSuccess();
      showToast(t(`clock.saved.${target.type}`, {time: formatTime(result.time)}));
      setIsSaved(true);
      return;
    }
    isSubmitting.current = false;
    onSavingChange(false);
    await trigger();
  }

  // An error outlives its question when a new fix makes the question unnecessary.
  const hasMissingAnswer =
    Object.keys(formState.errors).length > 0 && !answersSchema.safeParse(getValues()).success;
  useEffect(() => {
    // On a small screen the questions are below the visible area.
    if (hasMissingAnswer) {
      scrollRef.current?.scrollToEnd();
    }
  }, [hasMissingAnswer]);

  const footer = location.isFinished ? (
    <>
      <FieldError error={hasSaveFailed ? t('clock.saveFailed') : undefined} />
      <FieldError error={hasMissingAnswer ? t('clock.answerAbove') : undefined} />
      <Button
        label={t(`clock.confirm.${target.type}`)}
        isLoading={isSaving}
        onPress={confirmEvent}
      />
    </>
  ) : (
    <Button variant="secondary" label={t('common.cancel')} onPress={navigation.goBack} />
  );

  return (
    <>
      <Sheet
        title={t(`clock.title.${target.type}`)}
        subtitle={`${getClientName(t, visit)} · ${formatTime(time)}`}
        onClose={navigation.goBack}
        footer={footer}
        scrollRef={scrollRef}
      >
        <LocationPanel
          type={target.type}
          visit={visit}
          location={location}
          requirements={requirements}
        >
          <ClockQuestions control={control} visit={visit} requirements={requirements} time={time} />
        </LocationPanel>
      </Sheet>
      <DiscardNotePrompt control={control} isEnabled={!isSaved} />
    </>
  );
}
