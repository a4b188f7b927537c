import {
  EASTER_OFFSET_DAYS,
  EASTER_OFFSET_DAYS_RANGE,
  formatIsoDate,
  getCalendarDay,
  isValidDate,
  MOVABLE_FEASTS,
  type SeasonBound,
} from '@naqous/domain';
import Calendar from 'lucide-react-native/icons/calendar';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  Button,
  ChoiceRow,
  Group,
  IconButton,
  Row,
  Sheet,
  Text,
} from '../../../components/ui';
import { useServices } from '../../../platform/services';
import { getBeirutDate } from '../../../schedule/beirutTime';
import { useScheduleText } from '../../../schedule/useScheduleText';
import { useNow } from '../../../time/nowStore';
import { areBoundsEqual, isInHolyWeek } from '../rulePresets';
import { formatBound } from '../ruleWording';

interface YearlyDaySheetProps {
  title: string;
  value: SeasonBound | null;
  isHolyWeekOnly: boolean;
  onChange(bound: SeasonBound): void;
  onClose(): void;
}

/** `value` in the current year, or today when it has no such date. */
function getPickerDate(value: SeasonBound | null, today: string): string {
  if (!value || !('month' in value)) {
    return today;
  }
  const { year } = getCalendarDay(today);
  const date = formatIsoDate(year, value.month, value.day);
  return isValidDate(date) ? date : today;
}

/** Chooses a day that recurs each year: a calendar date, or a day relative to Easter. */
export function YearlyDaySheet({
  title,
  value,
  isHolyWeekOnly,
  onChange,
  onClose,
}: YearlyDaySheetProps): ReactNode {
  const text = useScheduleText();
  const { t } = text;
  const { DateTimePicker } = useServices();
  const today = getBeirutDate(useNow());
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const easterBounds = MOVABLE_FEASTS.map(feast => ({
    easterOffsetDays: EASTER_OFFSET_DAYS[feast],
  })).filter(bound => !isHolyWeekOnly || isInHolyWeek(bound));
  const offset =
    value && 'easterOffsetDays' in value ? value.easterOffsetDays : null;

  const footer = value !== null && !isHolyWeekOnly && (
    <>
      {offset !== null && (
        <View style={styles.stepper}>
          <IconButton
            glyph={Minus}
            color="accent"
            label={t('scheduleEditor.yearlyDay.earlier')}
            isDisabled={offset <= EASTER_OFFSET_DAYS_RANGE.min}
            onPress={() => onChange({ easterOffsetDays: offset - 1 })}
          />
          <View style={styles.fill}>
            <Text aria-live="polite" weight="medium" isCentered>
              {formatBound({ easterOffsetDays: offset }, text)}
            </Text>
            <Text variant="caption" color="textSecondary" isCentered>
              {t('scheduleEditor.yearlyDay.shiftHint')}
            </Text>
          </View>
          <IconButton
            glyph={Plus}
            color="accent"
            label={t('scheduleEditor.yearlyDay.later')}
            isDisabled={offset >= EASTER_OFFSET_DAYS_RANGE.max}
            onPress={() => onChange({ easterOffsetDays: offset + 1 })}
          />
        </View>
      )}
      <Button label={t('common.done')} onPress={onClose} />
    </>
  );

  return (
    <Sheet isVisible title={title} onClose={onClose} footer={footer}>
      {!isHolyWeekOnly && (
        <Group>
          <Row
            icon={Calendar}
            title={t('scheduleEditor.yearlyDay.fixed')}
            value={
              value && offset === null ? formatBound(value, text) : undefined
            }
            onPress={() => setIsPickerOpen(true)}
          />
        </Group>
      )}
      <Group title={t('scheduleEditor.yearlyDay.movable')}>
        {easterBounds.map(bound => (
          <ChoiceRow
            key={bound.easterOffsetDays}
            role="radio"
            title={formatBound(bound, text)}
            isChecked={value !== null && areBoundsEqual(value, bound)}
            onPress={() => {
              onChange(bound);
              if (isHolyWeekOnly) {
                onClose();
              }
            }}
          />
        ))}
      </Group>
      <DateTimePicker
        isVisible={isPickerOpen}
        mode="date"
        value={getPickerDate(value, today)}
        onConfirm={date => {
          const { month, day } = getCalendarDay(date);
          // The sheet stays open, since iOS cannot dismiss it together with the picker.
          setIsPickerOpen(false);
          onChange({ month, day });
        }}
        onCancel={() => setIsPickerOpen(false)}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center' },
  fill: { flex: 1 },
});
