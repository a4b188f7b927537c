import { isShortSeason, type EasterCalendar } from '@naqous/domain';
import Calendar from 'lucide-react-native/icons/calendar';
import { useState, type ReactNode } from 'react';
import { useController, useFormContext, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { SelectField } from '../../../components/ui';
import { useScheduleText } from '../../../schedule/useScheduleText';
import { isFeastPreset } from '../rulePresets';
import { formatBound } from '../ruleWording';
import type { RuleValues } from './ruleValues';
import { YearlyDaySheet } from './YearlyDaySheet';

interface BoundFieldProps {
  name: 'seasonStart' | 'seasonEnd';
  label: string;
  hint?: string;
  isOptional?: boolean;
  validate(values: RuleValues): string | true;
}

function BoundField({
  name,
  validate,
  ...fieldProps
}: BoundFieldProps): ReactNode {
  const text = useScheduleText();
  const { control } = useFormContext<RuleValues>();
  const preset = useWatch({ control, name: 'preset' });
  const [isOpen, setIsOpen] = useState(false);
  const { field, fieldState } = useController({
    control,
    name,
    rules: { validate: (_value, values) => validate(values) },
  });
  return (
    <View>
      <SelectField
        {...fieldProps}
        focusRef={field.ref}
        icon={Calendar}
        valueText={field.value && formatBound(field.value, text)}
        error={fieldState.error?.message}
        onPress={() => setIsOpen(true)}
        onClear={fieldProps.isOptional ? () => field.onChange(null) : undefined}
      />
      {isOpen && (
        <YearlyDaySheet
          title={fieldProps.label}
          value={field.value}
          isHolyWeekOnly={preset === 'holyWeek'}
          onChange={field.onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </View>
  );
}

/** The yearly range of a season, or the day and optional last day of a feast. */
export function SeasonFields({
  calendar,
}: {
  calendar: EasterCalendar;
}): ReactNode {
  const { t } = useScheduleText();
  const { control } = useFormContext<RuleValues>();
  const isFeast = isFeastPreset(useWatch({ control, name: 'preset' }));

  /** Reversed bounds wrap New Year, so a feast would replace a year's times. */
  function validateEnd(values: RuleValues): string | true {
    const { preset, seasonStart: start, seasonEnd: end } = values;
    if (isFeastPreset(preset)) {
      const isValid = !start || !end || isShortSeason({ start, end }, calendar);
      return isValid || t('scheduleEditor.feastTooLong');
    }
    const isRequired = preset === 'season' || start !== null;
    return !isRequired || end !== null || t('scheduleEditor.dateRequired');
  }

  function validateStart({ preset, seasonStart }: RuleValues): string | true {
    const isRequired = preset === 'season' || isFeastPreset(preset);
    return (
      !isRequired || seasonStart !== null || t('scheduleEditor.dateRequired')
    );
  }

  return (
    <>
      <BoundField
        name="seasonStart"
        label={t(
          `scheduleEditor.fields.${isFeast ? 'feastDay' : 'seasonStart'}`,
        )}
        validate={validateStart}
      />
      <BoundField
        name="seasonEnd"
        label={t(`scheduleEditor.fields.${isFeast ? 'feastEnd' : 'seasonEnd'}`)}
        hint={t('scheduleEditor.yearlyHint')}
        isOptional={isFeast}
        validate={validateEnd}
      />
    </>
  );
}
