import { MAX_LENGTHS } from '@naqous/domain';
import type { ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '../../components/ui';

/** The names of a grouping or denomination, both required. Needs a `FormProvider`. */
export function ReferenceNameFields({
  hintEn,
}: {
  hintEn?: string;
}): ReactNode {
  const { t } = useTranslation();
  const { control, setFocus } = useFormContext<{
    nameEn: string;
    nameAr: string;
  }>();
  const rules = {
    validate: (name: string) =>
      name.trim() !== '' || t('errors.fields.required'),
  };
  return (
    <>
      <FormTextField
        control={control}
        name="nameEn"
        rules={rules}
        label={t('staff.nameEn')}
        hint={hintEn}
        textDirection="ltr"
        autoCapitalize="words"
        maxLength={MAX_LENGTHS.name}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('nameAr')}
      />
      <FormTextField
        control={control}
        name="nameAr"
        rules={rules}
        label={t('staff.nameAr')}
        textDirection="rtl"
        maxLength={MAX_LENGTHS.name}
        enterKeyHint="done"
      />
    </>
  );
}
