import { useEffect, useState } from 'react';
import { useServices } from '../platform/services';

/** Null until known. It is read again when the user returns from the system settings. */
export function useNotificationPermission(): boolean | null {
  const { lifecycle, notifications } = useServices();
  const [isAllowed, setIsAllowed] = useState<boolean | null>(null);
  useEffect(() => {
    function readPermission(): void {
      notifications
        .hasPermission()
        .then(setIsAllowed, () => setIsAllowed(null));
    }
    readPermission();
    return lifecycle.subscribeToForeground(readPermission);
  }, [lifecycle, notifications]);
  return isAllowed;
}
