import { getCalendarDay } from '@naqous/domain';
import { useNavigation } from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash-2';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useChurchEntry } from '../../catalogue/catalogueStore';
import { getName, getTownName } from '../../catalogue/names';
import {
  Badge,
  IconButton,
  showToast,
  Stack,
  Text,
  Touchable,
} from '../../components/ui';
import { joinDetails } from '../../i18n/localizedText';
import type { Reminder, ReminderSlot } from '../../reminders/reminder';
import { removeReminder } from '../../reminders/reminderStore';
import { getBeirutTime } from '../../schedule/beirutTime';
import { useScheduleText } from '../../schedule/useScheduleText';
import { GUTTER, SPACING } from '../../theme/tokens';

interface ReminderRowProps {
  reminder: Reminder;
  /** Undefined when the service has no upcoming date. */
  nextSlot: ReminderSlot | undefined;
  now: Date;
}

export function ReminderRow({
  reminder,
  nextSlot,
  now,
}: ReminderRowProps): ReactNode {
  const text = useScheduleText();
  const { t } = text;
  const navigation = useNavigation();
  const { churchId } = reminder;
  const entry = useChurchEntry(churchId);
  const churchName = joinDetails([
    getName(entry?.church ?? reminder, text.language),
    entry && getTownName(entry.church, text.language),
  ]);
  const weekday = text.formatWeekday(getCalendarDay(reminder.date).weekday);
  const state = nextSlot?.state ?? 'unlisted';

  function formatService(): string {
    if (!nextSlot) {
      return text.formatTitle(reminder);
    }
    const startAt = new Date(nextSlot.startMs);
    const startTime = getBeirutTime(startAt);
    return text.formatOccurrence(
      { ...reminder, date: nextSlot.date, startAt, startTime },
      now,
    );
  }

  return (
    <View style={styles.row}>
      <Touchable
        onPress={() => navigation.navigate('ChurchDetail', { churchId })}
        style={styles.body}
      >
        <Text weight="semibold">{churchName}</Text>
        <Text
          variant="caption"
          weight="medium"
          color={state === 'scheduled' ? 'accent' : 'textSecondary'}
          isStruck={state !== 'scheduled'}
        >
          {formatService()}
        </Text>
        {reminder.repeat !== 'once' && (
          <Text variant="caption" color="textSecondary">
            {t(`reminders.${reminder.repeat}`, { weekday })}
          </Text>
        )}
        {state !== 'scheduled' && (
          <Stack isInline>
            <Badge label={t(`reminders.states.${state}`)} />
          </Stack>
        )}
      </Touchable>
      <IconButton
        glyph={Trash}
        color="textSecondary"
        label={t('reminders.removeNamed', {
          service: joinDetails([churchName, formatService()]),
        })}
        onPress={() => {
          removeReminder(reminder.id);
          showToast(t('reminders.removed'));
        }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingEnd: SPACING.xs },
  body: {
    flex: 1,
    gap: SPACING.xxs,
    paddingStart: GUTTER,
    paddingVertical: SPACING.md,
  },
});
