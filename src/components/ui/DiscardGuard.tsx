import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog } from './Dialog';

interface DiscardGuardProps {
  isDirty: boolean;
  /** Set after a save or delete: the guard lifts and then runs `onFinish`, which defaults to going back. */
  isFinished?: boolean;
  onFinish?(): void;
}

/** Asks before the back button or gesture discards a form's edits. */
export function DiscardGuard({
  isDirty,
  isFinished = false,
  onFinish,
}: DiscardGuardProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(
    null,
  );
  usePreventRemove(isDirty && !isFinished, ({ data }) =>
    setBlockedAction(data.action),
  );

  const finish = useEffectEvent(onFinish ?? navigation.goBack);
  useEffect(() => {
    if (isFinished) {
      finish();
    }
  }, [isFinished]);

  return (
    <Dialog
      isVisible={blockedAction !== null}
      title={t('common.discard.title')}
      message={t('common.discard.message')}
      confirmLabel={t('common.discard.confirm')}
      cancelLabel={t('common.discard.cancel')}
      isDestructive
      onConfirm={() => {
        setBlockedAction(null);
        if (blockedAction) {
          navigation.dispatch(blockedAction);
        }
      }}
      onCancel={() => setBlockedAction(null)}
    />
  );
}
