import type { EasterCalendar } from '@naqous/domain';
import { useMemo, type ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { Stack, Text } from '../../../components/ui';
import { MIDNIGHT } from '../../../schedule/occurrence';
import type { ScheduleText } from '../../../schedule/scheduleText';
import { useScheduleText } from '../../../schedule/useScheduleText';
import { BilingualFields } from '../forms/BilingualFields';
import { DateTimeField } from '../forms/DateTimeField';
import { EventTypeField } from '../forms/EventTypeField';
import { OverrideField } from '../forms/OverrideField';
import { ServiceDetailFields } from '../forms/ServiceDetailFields';
import { isFeastPreset } from '../rulePresets';
import { useUpcomingDate } from '../useUpcomingDate';
import { MonthlyFields } from './MonthlyFields';
import { PresetField } from './PresetField';
import { RuleSummary } from './RuleSummary';
import {
  isRuleComplete,
  needsWeekdays,
  toRuleFields,
  type RuleValues,
} from './ruleValues';
import { SeasonFields } from './SeasonFields';
import { WeekdaysField } from './WeekdaysField';

/** Names both days of each night, since 00:00 is easily entered a day early. */
function formatMidnightHint(
  values: RuleValues,
  nextDate: string | null,
  text: ScheduleText,
): string {
  const nights = needsWeekdays(values)
    ? values.weekdays.map(weekday => ({
        firstDay: text.formatWeekday(weekday - 1 || 7),
        secondDay: text.formatWeekday(weekday),
      }))
    : (nextDate ? [nextDate] : []).map(text.formatNightDays);
  if (nights.length === 0) {
    return text.t('scheduleEditor.midnightStartsDay');
  }
  return text.t('scheduleEditor.midnightHint', {
    nights: nights
      .map(night => text.t('schedule.night', night))
      .join(text.t('common.listSeparator')),
  });
}

export function RuleFormFields({
  calendar,
}: {
  calendar: EasterCalendar;
}): ReactNode {
  const text = useScheduleText();
  const { t } = text;
  const { control } = useFormContext<RuleValues>();
  // Every field has a default value, so none is missing.
  const values = useWatch({ control }) as RuleValues;
  const rule = useMemo(() => toRuleFields(values), [values]);
  const nextDate = useUpcomingDate(rule, calendar);
  const { preset, validFrom } = values;
  const isComplete = isRuleComplete(values);
  const hasSeason =
    preset === 'season' || isFeastPreset(preset) || rule.season !== null;
  const mayOverride =
    preset !== 'weekly' || rule.overrideLevel !== 'none' || validFrom !== '';

  return (
    <>
      <Stack>
        <EventTypeField />
        <PresetField />
        {preset === 'monthly' && <MonthlyFields />}
        {hasSeason && <SeasonFields calendar={calendar} />}
        {needsWeekdays(values) && <WeekdaysField />}
        <DateTimeField
          control={control}
          name="startTime"
          mode="time"
          label={text.appendTimeZone(t('scheduleEditor.fields.startTime'))}
          hint={
            values.startTime === MIDNIGHT
              ? formatMidnightHint(values, isComplete ? nextDate : null, text)
              : undefined
          }
        />
        {mayOverride && <OverrideField />}
        {isComplete && <RuleSummary rule={rule} nextDate={nextDate} />}
      </Stack>
      <Stack>
        <Text role="heading" variant="subheading">
          {t('scheduleEditor.sections.details')}
        </Text>
        <ServiceDetailFields />
        <BilingualFields name="note" />
      </Stack>
      <Stack>
        <Text role="heading" variant="subheading">
          {t('scheduleEditor.sections.validity')}
        </Text>
        <DateTimeField
          control={control}
          name="validFrom"
          mode="date"
          label={t('scheduleEditor.fields.validFrom')}
          isOptional
          rules={{ deps: 'validUntil' }}
        />
        <DateTimeField
          control={control}
          name="validUntil"
          mode="date"
          label={t('scheduleEditor.fields.validUntil')}
          isOptional
          initialValue={validFrom}
          hint={
            isComplete && nextDate === null
              ? t('scheduleEditor.neverOccursHint')
              : undefined
          }
          rules={{
            validate: (_value, all) =>
              all.validUntil === '' ||
              all.validUntil >= all.validFrom ||
              t('errors.fields.end_before_start'),
          }}
        />
      </Stack>
    </>
  );
}
