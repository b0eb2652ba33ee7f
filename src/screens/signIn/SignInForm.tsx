import {zodResolver} from '@hookform/resolvers/zod';
import {useState, type ReactElement, type ReactNode} from 'react';
import {useController, useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Keyboard, StyleSheet} from 'react-native';
import {credentialsSchema, type Credentials} from '../../../domain/login';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {IconButton} from '../../components/IconButton';
import {TextField} from '../../components/TextField';
import {useRuntime} from '../../hooks/useRuntime';
import {spacing} from '../../theme';
import {ForgotPasswordSheet} from './ForgotPasswordSheet';
import {describeCredentialError, LoginField} from './LoginField';

/** `notice` is unmounted during an attempt, so that a repeated failure is announced again. */
export function SignInForm({notice}: {notice: ReactNode}): ReactElement {
  const {t} = useTranslation();
  const {sessions} = useRuntime();
  const [isPasswordVisible, setIsPasswordVisible] = useState(false);
  const [isResetOpen, setIsResetOpen] = useState(false);
  const {control, handleSubmit, setFocus, formState} = useForm<Credentials>({
    resolver: zodResolver(credentialsSchema),
    defaultValues: {login: '', password: ''},
  });
  const {field: login} = useController({control, name: 'login'});
  const {field: password} = useController({control, name: 'password'});
  const {errors, isSubmitting} = formState;

  const submitForm = handleSubmit(credentials => {
    Keyboard.dismiss();
    return sessions.signIn(credentials);
  });

  return (
    <Card style={styles.card}>
      <LoginField
        ref={login.ref}
        value={login.value}
        onChangeText={login.onChange}
        error={describeCredentialError(t, 'login', errors.login)}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('password')}
      />
      <TextField
        ref={password.ref}
        label={t('signIn.password')}
        value={password.value}
        onChangeText={password.onChange}
        error={describeCredentialError(t, 'password', errors.password)}
        secureTextEntry={!isPasswordVisible}
        autoComplete="current-password"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="go"
        onSubmitEditing={() => submitForm()}
        accessory={
          <IconButton
            icon={isPasswordVisible ? 'visibility-off' : 'visibility'}
            label={t(isPasswordVisible ? 'signIn.hidePassword' : 'signIn.showPassword')}
            onPress={() => setIsPasswordVisible(!isPasswordVisible)}
          />
        }
      />
      {!isSubmitting && notice}
      <Button label={t('signIn.submit')} isLoading={isSubmitting} onPress={submitForm} />
      <Button variant="text" label={t('signIn.reset.title')} onPress={() => setIsResetOpen(true)} />
      {isResetOpen && (
        <ForgotPasswordSheet initialLogin={login.value} onClose={() => setIsResetOpen(false)} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {paddingBottom: spacing.sm},
});
