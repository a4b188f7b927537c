import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, Screen } from '../../components/ui';
import { useStaffUser } from '../../staff/staffUserContext';

/** Closes the console to a user who is not an admin, or no longer one. */
export function AdminGate({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  if (useStaffUser().role === 'admin') {
    return children;
  }
  return (
    <Screen title={t('admin.title')}>
      <EmptyState
        icon={Lock}
        title={t('errors.codes.admin_required')}
        message={t('staff.state.askAdmin')}
      />
    </Screen>
  );
}
