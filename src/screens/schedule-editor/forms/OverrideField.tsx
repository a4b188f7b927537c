import { OVERRIDE_LEVELS } from '@naqous/domain';
import type { ReactNode } from 'react';
import { useController, useFormContext, useWatch } from 'react-hook-form';
import { useScheduleText } from '../../../schedule/useScheduleText';
import { ChoiceField } from './ChoiceField';
import type { ServiceValues } from './formValues';

export function OverrideField(): ReactNode {
  const { t, formatEventType } = useScheduleText();
  const { control } = useFormContext<ServiceValues>();
  const { field } = useController({ control, name: 'overrideLevel' });
  const type = formatEventType(useWatch({ control, name: 'eventType' }));
  return (
    <ChoiceField
      label={t('scheduleEditor.fields.overrideLevel')}
      options={OVERRIDE_LEVELS.map(level => ({
        value: level,
        label: t(`scheduleEditor.overrides.${level}.label`),
        description: t(`scheduleEditor.overrides.${level}.hint`, { type }),
      }))}
      value={field.value}
      onChange={field.onChange}
    />
  );
}
