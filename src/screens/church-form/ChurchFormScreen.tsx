import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryState } from '../../components/staff/QueryState';
import { Screen } from '../../components/ui';
import type { RootScreenProps } from '../../navigation/routes';
import { useStaffChurch } from '../../staff/useStaffChurch';
import { ChurchForm } from './ChurchForm';

export function ChurchFormScreen({
  route,
}: RootScreenProps<'ChurchForm'>): ReactNode {
  const { churchId } = route.params;
  return churchId ? (
    <ExistingChurchForm key={churchId} churchId={churchId} />
  ) : (
    <ChurchForm />
  );
}

function ExistingChurchForm({ churchId }: { churchId: string }): ReactNode {
  const { t } = useTranslation();
  const query = useStaffChurch(churchId);
  if (query.data) {
    return <ChurchForm church={query.data} />;
  }
  return (
    <Screen title={t('staff.form.editTitle')}>
      <QueryState query={query}>{() => null}</QueryState>
    </Screen>
  );
}
