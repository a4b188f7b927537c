import type { ComponentProps, ReactNode } from 'react';
import { useIsSignedIn } from '../../auth/authStore';
import { Sheet } from '../ui';

/** An open sheet that leaves sign-in uncovered when the session ends. */
export function SessionSheet(
  props: Omit<ComponentProps<typeof Sheet>, 'isVisible'>,
): ReactNode {
  return <Sheet isVisible={useIsSignedIn()} {...props} />;
}
