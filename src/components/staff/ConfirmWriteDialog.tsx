import type { ReactNode } from 'react';
import { useIsSignedIn } from '../../auth/authStore';
import { useIsOnline } from '../../connectivity/connectivityStore';
import type { WriteState } from '../../staff/useStaffWrite';
import { Dialog } from '../ui';
import { WriteNotice } from './WriteNotice';

interface ConfirmWriteDialogProps {
  isVisible: boolean;
  title: string;
  message?: string;
  confirmLabel: string;
  write: WriteState;
  onConfirm(): void;
  onCancel(): void;
  children?: ReactNode;
}

/** Confirms a destructive write, and stays open to explain its failure. */
export function ConfirmWriteDialog({
  isVisible,
  write,
  children,
  ...dialogProps
}: ConfirmWriteDialogProps): ReactNode {
  const isOnline = useIsOnline();
  const isSignedIn = useIsSignedIn();
  return (
    <Dialog
      isVisible={isVisible && isSignedIn}
      isDestructive
      isBusy={write.isPending}
      isConfirmDisabled={!isOnline}
      {...dialogProps}
    >
      {children}
      <WriteNotice error={write.error} />
    </Dialog>
  );
}
