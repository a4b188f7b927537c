import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useIsOnline } from '../../connectivity/connectivityStore';
import type { WriteState } from '../../staff/useStaffWrite';
import { Button } from '../ui';
import { WriteNotice } from './WriteNotice';

interface SaveBarProps {
  write: WriteState;
  onSave(): void;
  label?: string;
  variant?: 'primary' | 'danger';
  isDisabled?: boolean;
  onLoadLatest?(): void;
}

/** The `footer` of a screen or sheet that writes. */
export function SaveBar({
  write,
  onSave,
  label,
  variant,
  isDisabled = false,
  onLoadLatest,
}: SaveBarProps): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  return (
    <>
      <WriteNotice error={write.error} onLoadLatest={onLoadLatest} />
      <Button
        label={label ?? t('common.save')}
        variant={variant}
        isBusy={write.isPending}
        isDisabled={isDisabled || !isOnline}
        onPress={() => {
          // With the keyboard open, a failure notice would leave no room for the form.
          Keyboard.dismiss();
          onSave();
        }}
      />
    </>
  );
}
