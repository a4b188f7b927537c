import { isValidEmail, MAX_LENGTHS } from '@naqous/domain';
import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { describeError } from '../../api/describeError';
import { useAuthStore } from '../../auth/authStore';
import { Banner, Button, FormTextField, Screen } from '../../components/ui';
import { SignInIntro } from './SignInIntro';
import type { CodeRequest } from './useCodeRequest';

interface EmailStepProps {
  initialEmail: string;
  codeRequest: CodeRequest;
  onContinue(email: string): void;
}

export function EmailStep({
  initialEmail,
  codeRequest,
  onContinue,
}: EmailStepProps): ReactNode {
  const { t } = useTranslation();
  const hasSessionEnded = useAuthStore(state => state.hasSessionEnded);
  const { control, handleSubmit } = useForm({
    defaultValues: { email: initialEmail },
  });
  const requestCode = handleSubmit(({ email }) =>
    codeRequest.send(email.trim(), () => onContinue(email.trim())),
  );
  const skipRequest = handleSubmit(({ email }) => onContinue(email.trim()));
  const reason = hasSessionEnded ? 'sessionEnded' : 'welcome';

  return (
    <Screen
      title={t('auth.title')}
      footer={
        <>
          {codeRequest.error && (
            <Banner
              tone="danger"
              message={describeError(codeRequest.error, t)}
            />
          )}
          <Button
            label={t('auth.sendCode')}
            isBusy={codeRequest.isPending}
            onPress={requestCode}
          />
        </>
      }
    >
      <SignInIntro
        icon={KeyRound}
        title={t(`auth.${reason}.title`)}
        message={t(`auth.${reason}.message`)}
      />
      <FormTextField
        control={control}
        name="email"
        rules={{
          validate: email =>
            isValidEmail(email.trim()) || t('errors.fields.invalid_email'),
        }}
        label={t('auth.email')}
        hint={t('auth.emailHint')}
        textDirection="ltr"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        maxLength={MAX_LENGTHS.email}
        enterKeyHint="send"
        onSubmitEditing={() => requestCode()}
      />
      <Button
        variant="plain"
        label={t('auth.haveCode')}
        onPress={skipRequest}
      />
    </Screen>
  );
}
