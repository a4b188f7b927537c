import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog } from './Dialog';

interface DiscardDialogProps {
  isVisible: boolean;
  onConfirm(): void;
  onCancel(): void;
}

export function DiscardDialog(props: DiscardDialogProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Dialog
      title={t('common.discard.title')}
      message={t('common.discard.message')}
      confirmLabel={t('common.discard.confirm')}
      cancelLabel={t('common.discard.cancel')}
      isDestructive
      {...props}
    />
  );
}
