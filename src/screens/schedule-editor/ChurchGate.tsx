import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getName, getTownName } from '../../catalogue/names';
import { QueryState } from '../../components/staff/QueryState';
import { Screen, Skeleton } from '../../components/ui';
import { useLanguage } from '../../i18n/useLanguage';
import { useGroupings } from '../../staff/useGroupings';
import { useStaffChurch } from '../../staff/useStaffChurch';
import type { EditedChurch } from './editedChurch';

interface ChurchGateProps {
  churchId: string;
  children(edited: EditedChurch): ReactNode;
}

/** Renders `children` once the church and its calendar are known. */
export function ChurchGate({ churchId, children }: ChurchGateProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const query = useStaffChurch(churchId);
  const groupings = useGroupings();
  const church = query.data;
  const denomination =
    church && groupings.byId.get(church.groupingId)?.denomination;

  if (!church || !denomination) {
    // A church in a new grouping waits for the next catalogue sync.
    return (
      <Screen title={t('scheduleEditor.title')}>
        <QueryState query={query}>{() => <Skeleton />}</QueryState>
      </Screen>
    );
  }
  const churchLabel = [getName(church, language), getTownName(church, language)]
    .filter(Boolean)
    .join(t('common.listSeparator'));
  return children({ church, denomination, churchLabel });
}
