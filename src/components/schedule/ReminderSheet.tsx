import { getCalendarDay } from '@naqous/domain';
import { useState, type ReactNode } from 'react';
import type { Church } from '../../api/types';
import { useServices } from '../../platform/services';
import { createReminder, type ReminderRepeat } from '../../reminders/reminder';
import {
  addReminder,
  removeReminder,
  useReminder,
} from '../../reminders/reminderStore';
import { MS_PER_MINUTE } from '../../schedule/beirutTime';
import type { Occurrence } from '../../schedule/occurrence';
import { useScheduleText } from '../../schedule/useScheduleText';
import { useSetting } from '../../settings/settingsStore';
import { useNow } from '../../time/nowStore';
import { Button, ChoiceRow, Group, Sheet, showToast } from '../ui';
import { NotificationsOffBanner } from './NotificationsOffBanner';

interface ReminderSheetProps {
  church: Church;
  occurrence: Occurrence;
  subtitle: string;
  onClose(): void;
}

export function ReminderSheet({
  church,
  occurrence,
  subtitle,
  onClose,
}: ReminderSheetProps): ReactNode {
  const { t, formatDuration, formatWeekday } = useScheduleText();
  const { notifications } = useServices();
  const now = useNow();
  const leadMin = useSetting('reminderLeadMin');
  const reminder = useReminder(occurrence);
  const [isRefused, setIsRefused] = useState(false);
  const lead = formatDuration(leadMin);
  const rule = church.rules.find(({ id }) => id === occurrence.ruleId);
  const hasSeveralWeekdays =
    rule !== undefined && rule.weekdays.length > 1 && rule.dayOfMonth === null;
  const weekday = formatWeekday(getCalendarDay(occurrence.date).weekday);
  const isTooLate =
    occurrence.startAt.getTime() - leadMin * MS_PER_MINUTE <= now.getTime();

  async function setReminder(repeat: ReminderRepeat): Promise<void> {
    const isAllowed = await notifications
      .requestPermission()
      .catch(() => false);
    setIsRefused(!isAllowed);
    if (isAllowed) {
      addReminder(createReminder(church, occurrence, repeat));
      showToast(t('reminders.added', { lead }));
      onClose();
    }
  }

  return (
    <Sheet
      isVisible
      title={t('reminders.sheetTitle')}
      subtitle={subtitle}
      onClose={onClose}
    >
      {isRefused && <NotificationsOffBanner />}
      <Group footer={t('reminders.leadHint', { lead })}>
        <ChoiceRow
          role="radio"
          title={t('reminders.once')}
          subtitle={isTooLate ? t('reminders.tooLate', { lead }) : undefined}
          isChecked={reminder?.repeat === 'once'}
          isDisabled={isTooLate}
          onPress={() => setReminder('once')}
        />
        {hasSeveralWeekdays && (
          <ChoiceRow
            role="radio"
            title={t('reminders.weekly', { weekday })}
            isChecked={reminder?.repeat === 'weekly'}
            onPress={() => setReminder('weekly')}
          />
        )}
        {rule && (
          <ChoiceRow
            role="radio"
            title={t('reminders.always')}
            subtitle={
              hasSeveralWeekdays
                ? rule.weekdays
                    .map(formatWeekday)
                    .join(t('common.listSeparator'))
                : t('reminders.alwaysHint')
            }
            isChecked={reminder?.repeat === 'always'}
            onPress={() => setReminder('always')}
          />
        )}
      </Group>
      {reminder && (
        <Button
          variant="danger"
          label={t('reminders.remove')}
          onPress={() => {
            removeReminder(reminder.id);
            showToast(t('reminders.removed'));
            onClose();
          }}
        />
      )}
    </Sheet>
  );
}
