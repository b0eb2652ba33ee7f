import {zodResolver} from '@hookform/resolvers/zod';
import {useState, type ReactElement} from 'react';
import {useController, useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {credentialsSchema} from '../../../domain/login';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {Notice} from '../../components/Notice';
import {ModalSheet} from '../../components/Sheet';
import {useRuntime} from '../../hooks/useRuntime';
import type {PasswordResetResult} from '../../services/auth/authenticate';
import {describeCredentialError, LoginField} from './LoginField';

const resetFormSchema = credentialsSchema.pick({login: true});

function ResultNotice({result}: {result: PasswordResetResult}): ReactElement {
  const {t} = useTranslation();
  switch (result) {
    case 'sent':
      return (
        <Notice
          isAnnounced
          tone="success"
          icon="mark-email-read"
          title={t('signIn.reset.sentTitle')}
          body={t('signIn.reset.sentBody')}
        />
      );
    case 'contact_agency':
      return (
        <Notice
          isAnnounced
          tone="info"
          icon="support-agent"
          title={t('signIn.reset.contactAgencyTitle')}
          body={t('signIn.reset.contactAgencyBody')}
        />
      );
    case 'no_network':
      return <Notice tone="error" icon="cloud-off" title={t('signIn.reset.noNetwork')} />;
    default:
      return <Notice tone="error" icon="error" title={t(`signIn.problem.${result}`)} />;
  }
}

interface ForgotPasswordSheetProps {
  initialLogin: string;
  onClose: () => void;
}

export function ForgotPasswordSheet({
  initialLogin,
  onClose,
}: ForgotPasswordSheetProps): ReactElement {
  const {t} = useTranslation();
  const runtime = useRuntime();
  const [result, setResult] = useState<PasswordResetResult | null>(null);
  const {control, handleSubmit, formState} = useForm({
    resolver: zodResolver(resetFormSchema),
    defaultValues: {login: initialLogin},
  });
  const {field, fieldState} = useController({control, name: 'login'});

  const submitForm = handleSubmit(async ({login}) => {
    setResult(null);
    setResult(await runtime.requestPasswordReset(login));
  });

  return (
    <ModalSheet
      title={t('signIn.reset.title')}
      onClose={onClose}
      footer={
        result === 'sent' ? (
          <Button label={t('signIn.reset.done')} onPress={onClose} />
        ) : (
          <Button
            label={t('signIn.reset.submit')}
            isLoading={formState.isSubmitting}
            onPress={submitForm}
          />
        )
      }
    >
      {result ? (
        <ResultNotice result={result} />
      ) : (
        <AppText tone="neutral">{t('signIn.reset.instructions')}</AppText>
      )}
      {result !== 'sent' && (
        <LoginField
          ref={field.ref}
          value={field.value}
          onChangeText={field.onChange}
          error={describeCredentialError(t, 'login', fieldState.error)}
          enterKeyHint="send"
          onSubmitEditing={() => submitForm()}
        />
      )}
    </ModalSheet>
  );
}
