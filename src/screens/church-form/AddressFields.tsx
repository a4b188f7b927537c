import { MAX_LENGTHS } from '@naqous/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Columns } from '../../components/staff/Columns';
import { FormTextField } from '../../components/ui';
import type { ChurchFieldsProps } from './churchValues';
import { FormSection } from './FormSection';

export function AddressFields({ form }: ChurchFieldsProps): ReactNode {
  const { t } = useTranslation();
  const sharedProps = {
    control: form.control,
    enterKeyHint: 'next',
    submitBehavior: 'submit',
  } as const;
  return (
    <FormSection title={t('staff.form.address')}>
      <Columns>
        <FormTextField
          {...sharedProps}
          name="town"
          label={t('staff.form.townEn')}
          textDirection="ltr"
          autoCapitalize="words"
          maxLength={MAX_LENGTHS.town}
          onSubmitEditing={() => form.setFocus('townAr')}
        />
        <FormTextField
          {...sharedProps}
          name="townAr"
          label={t('staff.form.townAr')}
          textDirection="rtl"
          maxLength={MAX_LENGTHS.town}
          onSubmitEditing={() => form.setFocus('addressText')}
        />
      </Columns>
      <FormTextField
        {...sharedProps}
        name="addressText"
        label={t('staff.form.street')}
        isOptional
        maxLength={MAX_LENGTHS.address}
        onSubmitEditing={() => form.setFocus('phone')}
      />
    </FormSection>
  );
}
