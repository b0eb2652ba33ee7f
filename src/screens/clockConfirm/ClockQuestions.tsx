import type {ReactElement} from 'react';
import {useController, type Control, type FieldError} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {getAgencyDay} from '../../../domain/calendar';
import {getNoteMode, type ClockAnswerError, type ClockAnswers} from '../../../domain/clockAnswers';
import type {ClockRequirements} from '../../../domain/clockAttempt';
import {CLOCK_IN_TIME_REASONS, LOCATION_REASONS} from '../../../domain/codes';
import {MAX_NOTE_LENGTH} from '../../../domain/limits';
import type {VisitView} from '../../../domain/visitView';
import {Checkbox} from '../../components/Checkbox';
import {Notice} from '../../components/Notice';
import {SelectField, type SelectOption} from '../../components/SelectField';
import {TextField} from '../../components/TextField';
import {useFormatters} from '../../hooks/useFormatters';
import {useRecords} from '../../hooks/useSession';
import {describeReason} from '../../i18n/outcomeText';
import {formatScheduledTimes} from '../../i18n/visitText';

interface ClockQuestionsProps {
  control: Control<ClockAnswers>;
  visit: VisitView;
  requirements: ClockRequirements;
  time: number;
}

/** The reasons and confirmations that `requirements` calls for. Usually there are none. */
export function ClockQuestions({
  control,
  visit,
  requirements,
  time,
}: ClockQuestionsProps): ReactElement {
  const {t} = useTranslation();
  const formatters = useFormatters();
  const timezone = useRecords(records => records.agency.timezone);
  const locationReason = useController({control, name: 'locationReason'});
  const timeReason = useController({control, name: 'timeReason'});
  const forgotToClockOut = useController({control, name: 'forgotToClockOut'});
  const isDurationConfirmed = useController({control, name: 'isDurationConfirmed'});
  const note = useController({control, name: 'note'});
  const noteMode = getNoteMode(
    {
      locationReason: locationReason.field.value,
      timeReason: timeReason.field.value,
      forgotToClockOut: forgotToClockOut.field.value,
    },
    requirements,
  );

  function describeError(error: FieldError | undefined): string | undefined {
    return (
      error && t(`clock.error.${error.message as ClockAnswerError}`, {maxLength: MAX_NOTE_LENGTH})
    );
  }

  function createOptions(reasons: readonly string[]): SelectOption<string>[] {
    return reasons.map(reason => ({value: reason, label: describeReason(t, reason)}));
  }

  return (
    <>
      {requirements.needsLocationReason && (
        <SelectField
          label={t('clock.locationReason')}
          placeholder={t('clock.chooseReason')}
          options={createOptions(LOCATION_REASONS)}
          value={locationReason.field.value}
          onChange={locationReason.field.onChange}
          error={describeError(locationReason.fieldState.error)}
        />
      )}
      {requirements.needsTimeReason && (
        <>
          <Notice
            tone="warning"
            icon="schedule"
            title={t('clock.outsideWindow.title')}
            body={[
              t('clock.outsideWindow.scheduled', {
                times: formatScheduledTimes(t, formatters, visit),
                day: formatters.formatDay(getAgencyDay(visit.scheduledStart ?? time, timezone)),
              }),
              t('clock.fix.tellAgency.in'),
            ]}
          />
          <SelectField
            label={t('clock.timeReason')}
            placeholder={t('clock.chooseReason')}
            options={createOptions(CLOCK_IN_TIME_REASONS)}
            value={timeReason.field.value}
            onChange={timeReason.field.onChange}
            error={describeError(timeReason.fieldState.error)}
          />
        </>
      )}
      {requirements.unusualDuration !== null && (
        <>
          <Notice
            tone="warning"
            icon="timer"
            title={t(`clock.duration.${requirements.unusualDuration}`)}
            body={t('clock.duration.body', {
              time: formatters.formatDayAndTime(visit.clockInSummary?.deviceTime ?? time, time),
            })}
          />
          <Checkbox
            label={t('clock.duration.confirmation')}
            isChecked={isDurationConfirmed.field.value}
            onChange={isDurationConfirmed.field.onChange}
            error={describeError(isDurationConfirmed.fieldState.error)}
          />
        </>
      )}
      {requirements.offersLateClockOutReason && (
        <>
          <Notice
            tone="info"
            icon="schedule"
            title={t('clock.late.title', {
              time: formatters.formatDayAndTime(visit.scheduledEnd ?? time, time),
            })}
            body={t('clock.late.body')}
          />
          <Checkbox
            label={t('clock.late.forgot')}
            isChecked={forgotToClockOut.field.value}
            onChange={forgotToClockOut.field.onChange}
          />
        </>
      )}
      {noteMode !== 'hidden' && (
        <TextField
          multiline
          autoFocus={note.field.value === ''}
          label={t(`clock.note.${noteMode}`)}
          value={note.field.value}
          onChangeText={note.field.onChange}
          error={describeError(note.fieldState.error)}
        />
      )}
    </>
  );
}
