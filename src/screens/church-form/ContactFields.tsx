import {
  isValidEmail,
  isValidWebsite,
  MAX_LENGTHS,
  normalizeWebsite,
} from '@naqous/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '../../components/ui';
import type { ChurchFieldsProps } from './churchValues';
import { FormSection } from './FormSection';

/** The server validates phone numbers, since only it has the numbering plan. */
export function ContactFields({ form }: ChurchFieldsProps): ReactNode {
  const { t } = useTranslation();
  const sharedProps = {
    control: form.control,
    isOptional: true,
    textDirection: 'ltr',
    autoCapitalize: 'none',
    autoComplete: 'off',
    autoCorrect: false,
    enterKeyHint: 'next',
    submitBehavior: 'submit',
  } as const;

  function validateEmail(text: unknown): true | string {
    const email = String(text).trim();
    return (
      email === '' || isValidEmail(email) || t('errors.fields.invalid_email')
    );
  }

  function validateWebsite(text: unknown): true | string {
    const website = normalizeWebsite(String(text));
    return (
      website === '' ||
      isValidWebsite(website) ||
      t('errors.fields.invalid_website')
    );
  }

  return (
    <FormSection title={t('staff.form.contacts')}>
      <FormTextField
        {...sharedProps}
        name="phone"
        label={t('staff.form.phone')}
        hint={t('staff.form.phoneHint')}
        inputMode="tel"
        maxLength={MAX_LENGTHS.phone}
        onSubmitEditing={() => form.setFocus('whatsapp')}
      />
      <FormTextField
        {...sharedProps}
        name="whatsapp"
        label={t('staff.form.whatsapp')}
        inputMode="tel"
        maxLength={MAX_LENGTHS.phone}
        onSubmitEditing={() => form.setFocus('email')}
      />
      <FormTextField
        {...sharedProps}
        name="email"
        rules={{ validate: validateEmail }}
        label={t('staff.form.email')}
        inputMode="email"
        maxLength={MAX_LENGTHS.email}
        onSubmitEditing={() => form.setFocus('website')}
      />
      <FormTextField
        {...sharedProps}
        name="website"
        rules={{ validate: validateWebsite }}
        label={t('staff.form.website')}
        inputMode="url"
        maxLength={MAX_LENGTHS.website}
        enterKeyHint="done"
        submitBehavior="blurAndSubmit"
      />
    </FormSection>
  );
}
