import { useState, type ReactNode } from 'react';
import { useBackButton } from '../../components/ui';
import { CodeStep } from './CodeStep';
import { EmailStep } from './EmailStep';
import { useCodeRequest } from './useCodeRequest';

export function SignInFlow({
  initialEmail = '',
}: {
  initialEmail?: string;
}): ReactNode {
  const [email, setEmail] = useState(initialEmail);
  const [step, setStep] = useState<'email' | 'code'>('email');
  const codeRequest = useCodeRequest();

  function showStep(nextStep: typeof step): void {
    codeRequest.reset();
    setStep(nextStep);
  }

  useBackButton(step === 'code', () => showStep('email'));

  return step === 'email' ? (
    <EmailStep
      initialEmail={email}
      codeRequest={codeRequest}
      onContinue={typedEmail => {
        setEmail(typedEmail);
        showStep('code');
      }}
    />
  ) : (
    <CodeStep
      email={email}
      codeRequest={codeRequest}
      onChangeEmail={() => showStep('email')}
    />
  );
}
