import type {ReactElement} from 'react';
import {useController, useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {listAuthorizedServices} from '../../../domain/assignment';
import type {ManualVisit} from '../../../domain/clockEvent';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {CallAgencyButton} from '../../components/CallAgencyButton';
import {Card} from '../../components/Card';
import {Notice} from '../../components/Notice';
import {SelectField, type SelectOption} from '../../components/SelectField';
import {StackScreen} from '../../components/StackScreen';
import {useAgencyDay} from '../../hooks/useCurrentTime';
import {useRecords} from '../../hooks/useSession';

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
  const phoneNumber = useRecords(records => records.agency.phoneNumber);
  const {control, formState, handleSubmit} = useForm<ManualVisitChoices>({
    defaultValues: {clientId: null, serviceCode: null},
  });
  const clientField = useController({control, name: 'clientId'}).field;
  const serviceField = useController({control, name: 'serviceCode'}).field;

  const clientOptions = clients
    .map(client => ({value: client.id, label: client.displayName}))
    .sort((first, second) => first.label.localeCompare(second.label));
  const clientId = resolveChoice(clientOptions, clientField.value);
  const serviceOptions = (
    clientId === null ? [] : listAuthorizedServices(authorizations, clientId, today)
  ).map(({serviceCode, serviceName}) => ({
    value: serviceCode,
    label: `${serviceName} · ${serviceCode}`,
  }));
  const serviceCode = resolveChoice(serviceOptions, serviceField.value);
  const hasNoService = clientId !== null && serviceOptions.length === 0;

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
          onChange={clientField.onChange}
          error={
            formState.isSubmitted && clientId === null ? t('manual.clientRequired') : undefined
          }
        />
        {serviceOptions.length > 0 && (
          <SelectField
            label={t('manual.service')}
            placeholder={serviceOptions.length > 1 ? t('manual.chooseService') : undefined}
            options={serviceOptions}
            value={serviceCode}
            onChange={serviceField.onChange}
            error={
              formState.isSubmitted && serviceCode === null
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
            actions={<CallAgencyButton phoneNumber={phoneNumber} />}
          />
        )}
      </Card>
    </StackScreen>
  );
}
