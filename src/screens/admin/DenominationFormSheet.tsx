import { EASTER_CALENDARS } from '@naqous/domain';
import type { ReactNode } from 'react';
import { Controller, FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { Denomination, Schemas } from '../../api/types';
import { SaveBar } from '../../components/staff/SaveBar';
import { SessionSheet } from '../../components/staff/SessionSheet';
import { Chip, ChipRow, Field } from '../../components/ui';
import { useServices } from '../../platform/services';
import { useScheduleText } from '../../schedule/useScheduleText';
import { ReferenceNameFields } from './ReferenceNameFields';
import { RemoveRecordButton } from './RemoveRecordButton';
import { SegmentedField } from './SegmentedField';
import { useReferenceForm } from './useReferenceForm';

/** The dates that Lebanon's churches keep. */
const CHRISTMAS_DATES = [
  { month: 12, day: 25 },
  { month: 1, day: 6 },
  { month: 1, day: 7 },
];

interface DenominationFormSheetProps {
  denomination?: Denomination & { name: string };
  onClose(): void;
}

export function DenominationFormSheet({
  denomination,
  onClose,
}: DenominationFormSheetProps): ReactNode {
  const { t } = useTranslation();
  const text = useScheduleText();
  const { api } = useServices();
  const { form, saveBarProps } = useReferenceForm<
    Omit<Schemas['DenominationCreate'], 'id'>
  >({
    record: denomination,
    values: {
      nameEn: denomination?.nameEn ?? '',
      nameAr: denomination?.nameAr ?? '',
      easterCalendar: denomination?.easterCalendar ?? 'western',
      christmas: denomination?.christmas ?? CHRISTMAS_DATES[0],
    },
    createRecord: (body, signal) =>
      api.POST('/admin/denominations', { body, signal }),
    updateRecord: (id, body, signal) =>
      api.PUT('/admin/denominations/{id}', {
        params: { path: { id } },
        body,
        signal,
      }),
    onSaved: onClose,
  });

  return (
    <SessionSheet
      title={denomination?.name ?? t('admin.denominations.add')}
      isDirty={form.formState.isDirty}
      onClose={onClose}
      footer={<SaveBar {...saveBarProps} />}
    >
      <FormProvider {...form}>
        <ReferenceNameFields />
      </FormProvider>
      <SegmentedField
        control={form.control}
        name="easterCalendar"
        label={t('admin.denominations.easter')}
        hint={t('admin.denominations.easterHint')}
        options={EASTER_CALENDARS.map(value => ({
          value,
          label: t(`admin.denominations.calendars.${value}`),
        }))}
      />
      <Controller
        control={form.control}
        name="christmas"
        render={({ field }) => (
          <Field label={t('admin.denominations.christmas')}>
            <ChipRow>
              {CHRISTMAS_DATES.map(({ month, day }) => (
                <Chip
                  key={`${month}-${day}`}
                  role="radio"
                  label={`${day} ${text.formatMonth(month)}`}
                  isSelected={
                    field.value.month === month && field.value.day === day
                  }
                  onPress={() => field.onChange({ month, day })}
                />
              ))}
            </ChipRow>
          </Field>
        )}
      />
      {denomination && (
        <RemoveRecordButton
          recordType="denomination"
          id={denomination.id}
          name={denomination.name}
          onRemoved={onClose}
        />
      )}
    </SessionSheet>
  );
}
