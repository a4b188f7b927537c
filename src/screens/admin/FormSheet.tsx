import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsSignedIn } from '../../auth/authStore';
import { Dialog, Sheet } from '../../components/ui';

interface FormSheetProps {
  title: string;
  subtitle?: string;
  isDirty: boolean;
  footer: ReactNode;
  onClose(): void;
  children: ReactNode;
}

/** A sheet that asks before it discards edits, and leaves sign-in uncovered when the session ends. */
export function FormSheet({
  isDirty,
  onClose,
  children,
  ...sheetProps
}: FormSheetProps): ReactNode {
  const { t } = useTranslation();
  const isSignedIn = useIsSignedIn();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <Sheet
      isVisible={isSignedIn}
      onClose={isDirty ? () => setIsConfirming(true) : onClose}
      {...sheetProps}
    >
      {children}
      <Dialog
        isVisible={isConfirming}
        title={t('common.discard.title')}
        message={t('common.discard.message')}
        confirmLabel={t('common.discard.confirm')}
        cancelLabel={t('common.discard.cancel')}
        isDestructive
        onConfirm={onClose}
        onCancel={() => setIsConfirming(false)}
      />
    </Sheet>
  );
}
