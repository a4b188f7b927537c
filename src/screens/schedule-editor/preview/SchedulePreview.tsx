import { useNavigation } from '@react-navigation/native';
import Calendar from 'lucide-react-native/icons/calendar';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ScheduleDayList } from '../../../components/schedule/ScheduleDayList';
import { TimeZoneNotice } from '../../../components/schedule/TimeZoneNotice';
import {
  Button,
  EmptyState,
  IconButton,
  Stack,
  Text,
} from '../../../components/ui';
import { useServices } from '../../../platform/services';
import { toSchedule, type Occurrence } from '../../../schedule/occurrence';
import { useScheduleText } from '../../../schedule/useScheduleText';
import { useNow } from '../../../time/nowStore';
import type { EditedChurch, RuleDate } from '../editedChurch';
import { getPreviewPage } from './previewPage';

interface SchedulePreviewProps extends EditedChurch {
  onChangePress(target: RuleDate): void;
}

/** The timetable as visitors see it, for any week. */
export function SchedulePreview({
  church,
  denomination,
  onChangePress,
}: SchedulePreviewProps): ReactNode {
  const text = useScheduleText();
  const { t } = text;
  const navigation = useNavigation();
  const { DateTimePicker } = useServices();
  const now = useNow();
  const [requestedDate, setRequestedDate] = useState<string | null>(null);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const schedule = toSchedule(church, denomination);
  const page = getPreviewPage(schedule, denomination, requestedDate, now);
  const formatUnbrokenDate = (date: string) =>
    text.formatShortDate(date).replaceAll(' ', '\u00A0');

  /** A closure outranks an exception, so it is what the editor has to change. */
  function openOccurrence({
    closure,
    eventId,
    ruleId,
    date,
  }: Occurrence): void {
    const churchId = church.id;
    if (closure) {
      navigation.navigate('ClosureForm', { churchId, closureId: closure.id });
    } else if (eventId) {
      navigation.navigate('EventForm', { churchId, eventId });
    } else if (ruleId) {
      onChangePress({ ruleId, date });
    }
  }

  return (
    <Stack style={styles.grow}>
      <View>
        <View style={styles.stepper}>
          <IconButton
            glyph={ChevronLeft}
            color="accent"
            isDirectional
            label={t('scheduleEditor.preview.previous')}
            isDisabled={page.previousStartDate === null}
            onPress={() => setRequestedDate(page.previousStartDate)}
          />
          <Button
            variant="plain"
            icon={Calendar}
            label={t('scheduleEditor.dateRange', {
              start: formatUnbrokenDate(page.startDate),
              end: formatUnbrokenDate(page.endDate),
            })}
            onPress={() => setIsPickerOpen(true)}
            style={styles.range}
          />
          <IconButton
            glyph={ChevronRight}
            color="accent"
            isDirectional
            label={t('scheduleEditor.preview.next')}
            onPress={() => setRequestedDate(page.nextStartDate)}
          />
        </View>
        {page.days.length > 0 && (
          <Text variant="caption" color="textSecondary" isCentered>
            {t('scheduleEditor.preview.hint')}
          </Text>
        )}
        <DateTimePicker
          isVisible={isPickerOpen}
          mode="date"
          value={page.startDate}
          onConfirm={date => {
            setIsPickerOpen(false);
            setRequestedDate(date);
          }}
          onCancel={() => setIsPickerOpen(false)}
        />
      </View>
      <TimeZoneNotice />
      {page.days.length > 0 ? (
        <ScheduleDayList
          days={page.days}
          now={now}
          onOccurrencePress={openOccurrence}
        />
      ) : (
        <EmptyState
          icon={CalendarOff}
          title={t('scheduleEditor.preview.emptyTitle')}
          message={t('scheduleEditor.preview.emptyMessage')}
        />
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  grow: { flexGrow: 1 },
  stepper: { flexDirection: 'row', alignItems: 'center' },
  range: { flex: 1, paddingHorizontal: 0 },
});
