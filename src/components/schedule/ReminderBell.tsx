import Bell from 'lucide-react-native/icons/bell';
import BellRing from 'lucide-react-native/icons/bell-ring';
import { useState, type ReactNode } from 'react';
import type { Church } from '../../api/types';
import { useReminder } from '../../reminders/reminderStore';
import type { Occurrence } from '../../schedule/occurrence';
import { useScheduleText } from '../../schedule/useScheduleText';
import { IconButton } from '../ui';
import { ReminderSheet } from './ReminderSheet';

interface ReminderBellProps {
  church: Church;
  occurrence: Occurrence;
}

export function ReminderBell({
  church,
  occurrence,
}: ReminderBellProps): ReactNode {
  const text = useScheduleText();
  const reminder = useReminder(occurrence);
  const [isOpen, setIsOpen] = useState(false);
  const service = [
    text.formatTitle(occurrence),
    text.formatDate(occurrence.date),
    text.formatTime(occurrence.startAt),
  ].join(text.t('common.listSeparator'));
  return (
    <>
      <IconButton
        glyph={reminder ? BellRing : Bell}
        color={reminder ? 'accent' : 'textSecondary'}
        isFilled={Boolean(reminder)}
        isSelected={Boolean(reminder)}
        label={text.t(reminder ? 'reminders.bellOn' : 'reminders.bellOff', {
          service,
        })}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ReminderSheet
          church={church}
          occurrence={occurrence}
          subtitle={service}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
