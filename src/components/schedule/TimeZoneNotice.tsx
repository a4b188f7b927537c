import Globe from 'lucide-react-native/icons/globe';
import type { ReactNode } from 'react';
import { useScheduleText } from '../../schedule/useScheduleText';
import { Banner } from '../ui';

/** Renders nothing while the phone is in Beirut's zone. */
export function TimeZoneNotice(): ReactNode {
  const { t, timeZoneLabel } = useScheduleText();
  return (
    timeZoneLabel && (
      <Banner
        tone="neutral"
        icon={Globe}
        message={t('schedule.lebanonTimeNotice')}
      />
    )
  );
}
