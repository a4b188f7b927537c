import { isValidDurationMin, SERVICE_LANGUAGES } from '@naqous/domain';
import type { ReactNode } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { FormTextField } from '../../../components/ui';
import { useScheduleText } from '../../../schedule/useScheduleText';
import { BilingualFields } from './BilingualFields';
import { ChoiceField } from './ChoiceField';
import { parseDurationMin, type ServiceValues } from './formValues';

interface ServiceDetailFieldsProps {
  isLanguageOptional?: boolean;
}

/** Duration, language and titles. */
export function ServiceDetailFields({
  isLanguageOptional = false,
}: ServiceDetailFieldsProps): ReactNode {
  const { t, formatServiceLanguage } = useScheduleText();
  const { control } = useFormContext<ServiceValues>();
  const { field } = useController({ control, name: 'serviceLanguage' });
  const languageOptions = SERVICE_LANGUAGES.map(value => ({
    value,
    label: formatServiceLanguage(value),
  }));
  const noLanguage = { value: null, label: t('scheduleEditor.noLanguage') };
  return (
    <>
      <FormTextField
        control={control}
        name="durationMin"
        label={t('scheduleEditor.fields.durationMin')}
        inputMode="numeric"
        enterKeyHint="done"
        rules={{
          validate: (_value, values) =>
            isValidDurationMin(parseDurationMin(values.durationMin)) ||
            t('errors.fields.invalid_duration'),
        }}
      />
      <ChoiceField
        label={t('scheduleEditor.fields.serviceLanguage')}
        options={[
          ...languageOptions,
          ...(isLanguageOptional ? [noLanguage] : []),
        ]}
        value={field.value}
        onChange={field.onChange}
      />
      <BilingualFields name="title" />
    </>
  );
}
