import { useEffect, type ReactNode } from 'react';
import { useIsSignedIn } from '../../auth/authStore';
import type { RootScreenProps } from '../../navigation/routes';
import { SignInFlow } from './SignInFlow';

export function SignInScreen({
  navigation,
}: RootScreenProps<'SignIn'>): ReactNode {
  const isSignedIn = useIsSignedIn();
  useEffect(() => {
    if (isSignedIn) {
      navigation.replace('Dashboard');
    }
  }, [isSignedIn, navigation]);
  return <SignInFlow />;
}
