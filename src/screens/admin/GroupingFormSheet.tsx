import { GROUPING_KINDS } from '@naqous/domain';
import type { ReactNode } from 'react';
import { Controller, FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../api/types';
import { ChoiceField } from '../../components/staff/ChoiceField';
import { SaveBar } from '../../components/staff/SaveBar';
import { SessionSheet } from '../../components/staff/SessionSheet';
import { Banner } from '../../components/ui';
import { useServices } from '../../platform/services';
import { useDenominations } from '../../staff/useDenominations';
import type { GroupingOption } from '../../staff/useGroupings';
import { ReferenceNameFields } from './ReferenceNameFields';
import { RemoveRecordButton } from './RemoveRecordButton';
import { SegmentedField } from './SegmentedField';
import { useReferenceForm } from './useReferenceForm';

interface GroupingFormSheetProps {
  option?: GroupingOption;
  onClose(): void;
}

export function GroupingFormSheet({
  option,
  onClose,
}: GroupingFormSheetProps): ReactNode {
  const { t } = useTranslation();
  const { api } = useServices();
  const denominations = useDenominations();
  const grouping = option?.grouping;
  const { form, saveBarProps } = useReferenceForm<
    Omit<Schemas['GroupingCreate'], 'id'>
  >({
    record: grouping,
    values: {
      nameEn: grouping?.nameEn ?? '',
      nameAr: grouping?.nameAr ?? '',
      kind: grouping?.kind ?? 'diocese',
      denominationId: grouping?.denominationId ?? '',
    },
    createRecord: (body, signal) =>
      api.POST('/admin/groupings', { body, signal }),
    updateRecord: (id, body, signal) =>
      api.PUT('/admin/groupings/{id}', {
        params: { path: { id } },
        body,
        signal,
      }),
    onSaved: onClose,
  });

  return (
    <SessionSheet
      title={option?.name ?? t('admin.groupings.add')}
      subtitle={option?.denominationName}
      isDirty={form.formState.isDirty}
      onClose={onClose}
      footer={<SaveBar {...saveBarProps} />}
    >
      <FormProvider {...form}>
        <ReferenceNameFields
          hintEn={
            form.watch('kind') === 'diocese'
              ? t('admin.groupings.dioceseHint')
              : undefined
          }
        />
      </FormProvider>
      {grouping?.isUnassigned ? (
        <Banner tone="accent" message={t('admin.groupings.unassignedHint')} />
      ) : (
        <>
          <SegmentedField
            control={form.control}
            name="kind"
            label={t('admin.groupings.kind')}
            options={GROUPING_KINDS.map(value => ({
              value,
              label: t(`admin.groupings.kinds.${value}`),
            }))}
          />
          <Controller
            control={form.control}
            name="denominationId"
            rules={{ required: t('errors.fields.required') }}
            render={({ field, fieldState }) => (
              <ChoiceField
                label={t('staff.denomination')}
                options={denominations.map(({ id, name }) => ({
                  value: id,
                  label: name,
                }))}
                value={field.value}
                error={fieldState.error?.message}
                onChange={field.onChange}
              />
            )}
          />
        </>
      )}
      {option && (
        <RemoveRecordButton
          recordType="grouping"
          id={option.grouping.id}
          name={option.name}
          onRemoved={onClose}
        />
      )}
    </SessionSheet>
  );
}
