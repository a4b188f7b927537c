import {
  DEFAULT_DURATIONS_MIN,
  EVENT_TYPES,
  type EventType,
} from '@naqous/domain';
import type { ReactNode } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { Chip, ChipRow, Field } from '../../../components/ui';
import { useScheduleText } from '../../../schedule/useScheduleText';
import type { ServiceValues } from './formValues';

/** The duration follows the type for as long as it has the type's default value. */
export function EventTypeField(): ReactNode {
  const text = useScheduleText();
  const { control, getValues, setValue } = useFormContext<ServiceValues>();
  const { field } = useController({ control, name: 'eventType' });

  function chooseType(eventType: EventType): void {
    if (
      getValues('durationMin') === String(DEFAULT_DURATIONS_MIN[field.value])
    ) {
      setValue('durationMin', String(DEFAULT_DURATIONS_MIN[eventType]));
    }
    field.onChange(eventType);
  }

  return (
    <Field label={text.t('scheduleEditor.fields.eventType')}>
      <ChipRow>
        {EVENT_TYPES.map(eventType => (
          <Chip
            key={eventType}
            role="radio"
            label={text.formatEventType(eventType)}
            isSelected={field.value === eventType}
            onPress={() => chooseType(eventType)}
          />
        ))}
      </ChipRow>
    </Field>
  );
}
