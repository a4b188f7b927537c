import { MAX_LENGTHS } from '@naqous/domain';
import type { ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '../../../components/ui';

interface BilingualFieldsProps {
  /** The form's values are `${name}En` and `${name}Ar`. */
  name: 'title' | 'note';
  /** Selects the labels; defaults to `name`. */
  labelKey?: 'title' | 'note' | 'reason';
}

/** An optional text in English and in Arabic. */
export function BilingualFields({
  name,
  labelKey = name,
}: BilingualFieldsProps): ReactNode {
  const { t } = useTranslation();
  const { control, setFocus } = useFormContext<Record<string, string>>();
  return (
    <>
      <FormTextField
        control={control}
        name={`${name}En`}
        label={t(`scheduleEditor.fields.${labelKey}En`)}
        isOptional
        textDirection="ltr"
        maxLength={MAX_LENGTHS[name]}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus(`${name}Ar`)}
      />
      <FormTextField
        control={control}
        name={`${name}Ar`}
        label={t(`scheduleEditor.fields.${labelKey}Ar`)}
        isOptional
        textDirection="rtl"
        maxLength={MAX_LENGTHS[name]}
        enterKeyHint="done"
      />
    </>
  );
}
