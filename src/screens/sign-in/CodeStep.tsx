import { SIGN_IN_CODE_LENGTH } from '@naqous/domain';
import { useMutation } from '@tanstack/react-query';
import MailOpen from 'lucide-react-native/icons/mail-open';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { hasErrorCode } from '../../api/ApiError';
import { describeError } from '../../api/describeError';
import { extractCode } from '../../auth/extractCode';
import { signIn } from '../../auth/session';
import {
  Banner,
  Button,
  Screen,
  showToast,
  Stack,
  Text,
  TextField,
} from '../../components/ui';
import { isolateLeftToRight } from '../../i18n/localizedText';
import { useServices } from '../../platform/services';
import { SignInIntro } from './SignInIntro';
import type { CodeRequest } from './useCodeRequest';

interface CodeStepProps {
  email: string;
  codeRequest: CodeRequest;
  onChangeEmail(): void;
}

function formatCountdown(totalS: number): string {
  return `${Math.floor(totalS / 60)}:${String(totalS % 60).padStart(2, '0')}`;
}

export function CodeStep({
  email,
  codeRequest,
  onChangeEmail,
}: CodeStepProps): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const [code, setCode] = useState('');
  const verification = useMutation({
    mutationFn: (typedCode: string) =>
      signIn(services, { email, code: typedCode }),
  });
  const isCodeWrong = hasErrorCode(verification.error, 'invalid_code');
  const failure =
    (isCodeWrong ? null : verification.error) ?? codeRequest.error;

  function changeCode(text: string): void {
    const typedCode = extractCode(text);
    if (verification.isPending || typedCode === code) {
      return;
    }
    setCode(typedCode);
    verification.reset();
    if (typedCode.length === SIGN_IN_CODE_LENGTH) {
      verification.mutate(typedCode);
    }
  }

  function resendCode(): void {
    codeRequest.send(email, () => {
      changeCode('');
      showToast(t('auth.codeResent'));
    });
  }

  return (
    <Screen
      title={t('auth.title')}
      footer={
        <>
          {failure && (
            <Banner tone="danger" message={describeError(failure, t)} />
          )}
          <Button
            label={t('auth.signIn')}
            isBusy={verification.isPending}
            isDisabled={code.length < SIGN_IN_CODE_LENGTH}
            onPress={() => verification.mutate(code)}
          />
        </>
      }
    >
      <SignInIntro
        icon={MailOpen}
        title={t('auth.checkMail.title')}
        message={t('auth.checkMail.message', {
          email: isolateLeftToRight(email),
        })}
      />
      <TextField
        label={t('auth.code')}
        error={isCodeWrong ? t('errors.codes.invalid_code') : undefined}
        value={code}
        onChangeText={changeCode}
        textDirection="ltr"
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        selectTextOnFocus
      />
      <Stack gap="xs">
        {codeRequest.remainingS > 0 ? (
          <Text color="textSecondary" isCentered>
            {t('auth.resendIn', {
              time: formatCountdown(codeRequest.remainingS),
            })}
          </Text>
        ) : (
          <Button
            variant="secondary"
            label={t('auth.resend')}
            isBusy={codeRequest.isPending}
            onPress={resendCode}
          />
        )}
        <Button
          variant="plain"
          label={t('auth.changeEmail')}
          onPress={onChangeEmail}
        />
      </Stack>
    </Screen>
  );
}
