import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {getAgencyDay} from '../../../domain/calendar';
import {CallAgencyButton} from '../../components/CallAgencyButton';
import {Notice} from '../../components/Notice';
import {createFormatters} from '../../i18n/formatters';
import type {SignInProblem} from '../../store/signInProblem';

export function SignInProblemNotice({reason, agency, unsentTimes}: SignInProblem): ReactElement {
  const {t} = useTranslation();
  const title = t(`signIn.problem.${reason}`);
  const count = unsentTimes.length;

  function describeUnsentTimes(): string[] {
    if (agency === null || count === 0) {
      return [];
    }
    const {formatDay, formatTime} = createFormatters(t, agency.timezone);
    return [
      t('signIn.unsentTimes', {count}),
      ...unsentTimes.map(
        time => `${formatDay(getAgencyDay(time, agency.timezone))}, ${formatTime(time)}`,
      ),
    ];
  }

  if (reason === 'expired') {
    const body = count > 0 ? t('signIn.savedEvents', {count}) : t('signIn.signInAgain');
    return <Notice isAnnounced tone="info" icon="lock-clock" title={title} body={body} />;
  }
  return (
    <Notice
      tone="error"
      icon={reason === 'no_network' ? 'cloud-off' : 'error'}
      title={title}
      body={describeUnsentTimes()}
      actions={<CallAgencyButton phoneNumber={agency?.phoneNumber} />}
    />
  );
}
