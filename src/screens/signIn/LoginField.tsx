import type {TFunction} from 'i18next';
import type {ComponentProps, ReactElement} from 'react';
import type {FieldError} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import type {CredentialError} from '../../../domain/login';
import {TextField} from '../../components/TextField';

export function describeCredentialError(
  t: TFunction,
  field: 'login' | 'password',
  error: FieldError | undefined,
): string | undefined {
  if (error === undefined) {
    return undefined;
  }
  return (error.message as CredentialError) === 'too_long'
    ? t('signIn.tooLong')
    : t(`signIn.${field}Required`);
}

export function LoginField(props: Omit<ComponentProps<typeof TextField>, 'label'>): ReactElement {
  const {t} = useTranslation();
  return (
    <TextField
      label={t('signIn.login')}
      autoComplete="username"
      inputMode="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}
