import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { DiscardDialog } from './DiscardDialog';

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
    <DiscardDialog
      isVisible={blockedAction !== null}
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
