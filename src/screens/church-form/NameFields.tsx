import { MAX_LENGTHS } from '@naqous/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FormTextField, Stack } from '../../components/ui';
import type { ChurchFieldsProps } from './churchValues';

export function NameFields({ form }: ChurchFieldsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Stack gap="md">
      <FormTextField
        control={form.control}
        name="nameEn"
        rules={{
          validate: (_, { nameEn, nameAr }) =>
            `${nameEn}${nameAr}`.trim() !== '' ||
            t('errors.fields.name_required'),
        }}
        label={t('staff.nameEn')}
        textDirection="ltr"
        autoCapitalize="words"
        maxLength={MAX_LENGTHS.name}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('nameAr')}
      />
      <FormTextField
        control={form.control}
        name="nameAr"
        rules={{ deps: 'nameEn' }}
        label={t('staff.nameAr')}
        hint={t('staff.form.nameHint')}
        textDirection="rtl"
        maxLength={MAX_LENGTHS.name}
        enterKeyHint="done"
      />
    </Stack>
  );
}
