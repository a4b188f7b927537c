import { useState, type ReactNode } from 'react';
import type { WriteState } from '../../staff/useStaffWrite';
import { Button } from '../ui';
import { ConfirmWriteDialog } from './ConfirmWriteDialog';

interface DestructiveButtonProps {
  label: string;
  /** The dialog's question, consequence and confirming button. */
  title: string;
  message: string;
  confirmLabel: string;
  write: WriteState & { isSuccess: boolean; reset(): void };
  onConfirm(): void;
}

/** A button that asks before its write. */
export function DestructiveButton({
  label,
  write,
  ...dialogProps
}: DestructiveButtonProps): ReactNode {
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button
        variant="danger"
        label={label}
        isBusy={write.isPending && !isConfirming}
        onPress={() => {
          write.reset();
          setIsConfirming(true);
        }}
      />
      <ConfirmWriteDialog
        isVisible={isConfirming && !write.isSuccess}
        write={write}
        onCancel={() => setIsConfirming(false)}
        {...dialogProps}
      />
    </>
  );
}
