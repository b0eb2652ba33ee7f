import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {v4 as createUuid} from 'uuid';
import type {ClockTarget} from '../../../domain/clockAttempt';
import type {VisitView} from '../../../domain/visitView';
import {Sheet} from '../../components/Sheet';
import {useClockAvailability} from '../../hooks/useClockAvailability';
import {useCurrentTime} from '../../hooks/useCurrentTime';
import type {ClockConfirmParams, RootScreenProps} from '../../navigation/types';
import {BlockerNotice} from './BlockerNotice';
import {ClockSheet} from './ClockSheet';

function createTarget(params: ClockConfirmParams): ClockTarget {
  return 'manualVisit' in params
    ? {type: 'in', visitId: createUuid(), manualVisit: params.manualVisit}
    : {type: params.type, visitId: params.visitId, manualVisit: null};
}

export function ClockConfirmScreen({
  route,
  navigation,
}: RootScreenProps<'ClockConfirm'>): ReactElement {
  const {t} = useTranslation();
  const [target] = useState(() => createTarget(route.params));
  const time = useCurrentTime();
  const availability = useClockAvailability(target, time);
  // The save itself changes the visit, which must not show as a change made elsewhere.
  const [savingVisit, setSavingVisit] = useState<VisitView | null>(null);
  const {visit, blocker} = savingVisit ? {visit: savingVisit, blocker: null} : availability;

  if (blocker !== null) {
    return (
      <Sheet
        title={t(`clock.title.${target.type}`)}
        subtitle={visit?.clientName ?? undefined}
        onClose={navigation.goBack}
      >
        <BlockerNotice blocker={blocker} />
      </Sheet>
    );
  }
  return (
    <ClockSheet
      target={target}
      visit={visit}
      time={time}
      isSaving={savingVisit !== null}
      onSavingChange={isSaving => setSavingVisit(isSaving ? visit : null)}
    />
  );
}
