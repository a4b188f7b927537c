import { FEAST_CODES } from '@naqous/domain';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, Group, Row, Sheet } from '../../components/ui';
import { joinDetails } from '../../i18n/localizedText';
import { useScheduleText } from '../../schedule/useScheduleText';
import { getFeastGapKey, type FeastGap } from './useFeastGaps';

interface FeastGapNoticeProps {
  gaps: FeastGap[];
  /** The gap whose churches the dashboard lists. */
  selectedGap: FeastGap | undefined;
  onSelect(gapKey: string | null): void;
}

export function FeastGapNotice({
  gaps,
  selectedGap,
  onSelect,
}: FeastGapNoticeProps): ReactNode {
  const { t } = useTranslation();
  const text = useScheduleText();
  const [isOpen, setIsOpen] = useState(false);

  function formatFeast({ feast }: FeastGap): string {
    const code = FEAST_CODES.find(knownCode => knownCode === feast);
    return code ? text.formatFeast(code) : t('staff.feasts.unknown');
  }

  if (selectedGap) {
    return (
      <Banner
        tone="accent"
        icon={CalendarClock}
        title={joinDetails([
          formatFeast(selectedGap),
          text.formatShortDate(selectedGap.date),
        ])}
        message={t('staff.feasts.selected')}
        action={{
          label: t('staff.feasts.showAll'),
          onPress: () => onSelect(null),
        }}
      />
    );
  }
  if (gaps.length === 0) {
    return null;
  }
  return (
    <>
      <Banner
        icon={CalendarClock}
        message={t('staff.feasts.notice', { count: gaps.length })}
        action={{
          label: t('staff.feasts.review'),
          onPress: () => setIsOpen(true),
        }}
      />
      <Sheet
        isVisible={isOpen}
        title={t('staff.feasts.title')}
        subtitle={t('staff.feasts.hint')}
        onClose={() => setIsOpen(false)}
      >
        <Group>
          {gaps.map(gap => (
            <Row
              key={getFeastGapKey(gap)}
              title={formatFeast(gap)}
              subtitle={text.formatDate(gap.date)}
              value={t('staff.churchCount', { count: gap.churchIds.length })}
              onPress={() => {
                setIsOpen(false);
                onSelect(getFeastGapKey(gap));
              }}
            />
          ))}
        </Group>
      </Sheet>
    </>
  );
}
