import type {ReactElement} from 'react';
import {useController, useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {listAuthorizedServices} from '../../../domain/assignment';
import type {ManualVisit} from '../../../domain/clockEvent';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {CallOwnAgencyButton} from '../../components/CallOwnAgencyButton';
import {Card} from '../../components/Card';
import {Notice} from '../../components/Notice';
import {SelectField, type SelectOption} from '../../components/SelectField';
import {StackScreen} from '../../components/StackScreen';
import {useAgencyDay} from '../../hooks/useCurrentTime';
import {useRecords} from '../../hooks/useSession';
import {formatServiceWithCode} from '../../i18n/visitText';

interface ManualVisitChoices {
  clientId: string | null;
  serviceCode: string | null;
}

/** A single option is preselected, and a choice that a refresh has removed no longer counts. */
function resolveChoice(options: SelectOption<string>[], chosenValue: string | null): string | null {
  const option =
    options.length === 1 ? options[0] : options.find(({value}) => value === chosenValue);
  return option?.value ?? null;
}

export function ManualVisitForm({
  onSubmit,
}: {
  onSubmit: (manualVisit: ManualVisit) => void;
}): ReactElement {
  const {t} = useTranslation();
  const today = useAgencyDay();
  const clients = useRecords(records => records.clients);
  const authorizations = useRecords(records => records.authorizations);
  const {control, handleSubmit} = useForm<ManualVisitChoices>({
    defaultValues: {clientId: null, serviceCode: null},
  });

  const clientOptions = clients
    .map(client => ({value: client.id, label: client.displayName}))
    .sort((first, second) => first.label.localeCompare(second.label));
  const clientChoice = useController({
    control,
    name: 'clientId',
    rules: {validate: value => resolveChoice(clientOptions, value) !== null},
  });
  const clientId = resolveChoice(clientOptions, clientChoice.field.value);

  const services = clientId === null ? [] : listAuthorizedServices(authorizations, clientId, today);
  const serviceOptions = services.map(service => ({
    value: service.serviceCode,
    label: formatServiceWithCode(service),
  }));
  const serviceChoice = useController({
    control,
    name: 'serviceCode',
    rules: {validate: value => clientId === null || resolveChoice(serviceOptions, value) !== null},
  });
  const serviceCode = resolveChoice(serviceOptions, serviceChoice.field.value);
  const hasNoService = clientId !== null && services.length === 0;

  const submitChoices = handleSubmit(() => {
    if (clientId !== null && serviceCode !== null) {
      onSubmit({clientId, serviceCode});
    }
  });

  return (
    <StackScreen
      title={t('manual.title')}
      footer={
        <Button
          icon="login"
          label={t('common.clockIn')}
          isDisabled={hasNoService}
          onPress={submitChoices}
        />
      }
    >
      <Card>
        <AppText tone="neutral">{t('manual.introduction')}</AppText>
        <SelectField
          label={t('manual.client')}
          placeholder={clientOptions.length > 1 ? t('manual.chooseClient') : undefined}
          options={clientOptions}
          value={clientId}
          onChange={clientChoice.field.onChange}
          error={
            clientChoice.fieldState.invalid && clientId === null
              ? t('manual.clientRequired')
              : undefined
          }
        />
        {serviceOptions.length > 0 && (
          <SelectField
            label={t('manual.service')}
            placeholder={serviceOptions.length > 1 ? t('manual.chooseService') : undefined}
            options={serviceOptions}
            value={serviceCode}
            onChange={serviceChoice.field.onChange}
            error={
              serviceChoice.fieldState.invalid && serviceCode === null
                ? t('manual.serviceRequired')
                : undefined
            }
          />
        )}
        {hasNoService && (
          <Notice
            isAnnounced
            tone="warning"
            icon="block"
            title={t('manual.noService.title')}
            body={t('manual.noService.body')}
            actions={<CallOwnAgencyButton />}
          />
        )}
      </Card>
    </StackScreen>
  );
}
