import Copy from 'lucide-react-native/icons/copy';
import { useMemo, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../api/types';
import { getName, getTownName } from '../../catalogue/names';
import { Banner } from '../../components/ui';
import { useLanguage } from '../../i18n/useLanguage';
import { useServices } from '../../platform/services';
import { useDebouncedValue } from '../../staff/useDebouncedValue';
import { useStaffQuery } from '../../staff/useStaffQuery';
import { parsePosition, type ChurchFieldsProps } from './churchValues';

/** Advice only: it never blocks a save, and a failed check shows nothing. */
export function DuplicateWarning({
  form,
  churchId,
}: ChurchFieldsProps & { churchId: string }): ReactNode {
  const [nameEn, nameAr, lat, lon, positionAccuracy, town, townAr] = useWatch({
    control: form.control,
    name: [
      'nameEn',
      'nameAr',
      'lat',
      'lon',
      'positionAccuracy',
      'town',
      'townAr',
    ],
  });
  const candidate = useDebouncedValue(
    useMemo(() => {
      const position = parsePosition(lat, lon);
      const hasName = `${nameEn}${nameAr}`.trim() !== '';
      return position && hasName
        ? {
            ...position,
            id: churchId,
            nameEn,
            nameAr,
            positionAccuracy,
            town,
            townAr,
          }
        : null;
    }, [churchId, lat, lon, nameAr, nameEn, positionAccuracy, town, townAr]),
  );
  return candidate && <DuplicateBanner candidate={candidate} />;
}

function DuplicateBanner({
  candidate,
}: {
  candidate: Schemas['DuplicateCheck'];
}): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { api } = useServices();
  const { data: duplicates = [] } = useStaffQuery(
    ['duplicates', candidate],
    signal => api.POST('/staff/duplicate-check', { body: candidate, signal }),
  );
  if (duplicates.length === 0) {
    return null;
  }
  const lines = duplicates.map(duplicate => {
    const name = getName(duplicate, language);
    const isDistanceKnown =
      duplicate.positionAccuracy === 'exact' &&
      candidate.positionAccuracy === 'exact';
    return isDistanceKnown
      ? t('staff.duplicate.nearby', { name, distance: duplicate.distanceM })
      : t('staff.duplicate.sameTown', {
          name,
          town: getTownName(duplicate, language),
        });
  });
  return (
    <Banner
      icon={Copy}
      title={t('staff.duplicate.title')}
      message={[...lines, t('staff.duplicate.hint')].join('\n')}
    />
  );
}
