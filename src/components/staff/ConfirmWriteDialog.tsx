import type { ReactNode } from 'react';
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
  write,
  children,
  ...dialogProps
}: ConfirmWriteDialogProps): ReactNode {
  const isOnline = useIsOnline();
  return (
    <Dialog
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
