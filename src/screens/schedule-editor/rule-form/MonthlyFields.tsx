import type { ReactNode } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Chip, ChipRow, Field, SegmentedControl } from '../../../components/ui';
import { capitalizeFirstLetter } from '../../../schedule/dateText';
import { ChoiceField } from '../forms/ChoiceField';
import { ALL_WEEKDAYS } from '../rulePresets';
import { WEEKS_OF_MONTH } from '../ruleWording';
import type { RuleValues } from './ruleValues';

const DAY_OPTIONS = Array.from({ length: 31 }, (_, index) => ({
  value: index + 1,
  label: String(index + 1),
}));

export function MonthlyFields(): ReactNode {
  const { t } = useTranslation();
  const { control, setValue } = useFormContext<RuleValues>();
  const { field: dayField } = useController({ control, name: 'dayOfMonth' });
  const { field: weeksField, fieldState } = useController({
    control,
    name: 'weeksOfMonth',
    rules: {
      validate: value =>
        value?.length !== 0 || t('scheduleEditor.weekRequired'),
    },
  });
  const weeks = weeksField.value;
  const mode = dayField.value === null ? 'weekday' : 'date';

  function chooseMode(chosenMode: typeof mode): void {
    if (chosenMode !== mode) {
      const isByDate = chosenMode === 'date';
      setValue('weekdays', isByDate ? ALL_WEEKDAYS : [], { shouldDirty: true });
      weeksField.onChange(isByDate ? null : [1]);
      dayField.onChange(isByDate ? 1 : null);
    }
  }

  return (
    <>
      <SegmentedControl
        accessibilityLabel={t('scheduleEditor.presets.monthly')}
        options={[
          { value: 'weekday', label: t('scheduleEditor.monthly.weekday') },
          { value: 'date', label: t('scheduleEditor.monthly.date') },
        ]}
        value={mode}
        onChange={chooseMode}
      />
      {dayField.value !== null && (
        <ChoiceField
          label={t('scheduleEditor.fields.dayOfMonth')}
          options={DAY_OPTIONS}
          value={dayField.value}
          onChange={dayField.onChange}
        />
      )}
      {weeks && (
        <Field
          focusRef={weeksField.ref}
          label={t('scheduleEditor.fields.weeksOfMonth')}
          error={fieldState.error?.message}
        >
          <ChipRow>
            {WEEKS_OF_MONTH.map(({ week, key }) => (
              <Chip
                key={key}
                role="checkbox"
                label={capitalizeFirstLetter(t(`scheduleEditor.weeks.${key}`))}
                isSelected={weeks.includes(week)}
                onPress={() =>
                  weeksField.onChange(
                    weeks.includes(week)
                      ? weeks.filter(other => other !== week)
                      : [...weeks, week],
                  )
                }
              />
            ))}
          </ChipRow>
        </Field>
      )}
    </>
  );
}
