import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { Closure } from '../../api/types';
import { Banner, Stack } from '../../components/ui';
import type { RootScreenProps } from '../../navigation/routes';
import { useServices } from '../../platform/services';
import { ChurchGate } from './ChurchGate';
import type { EditedChurch } from './editedChurch';
import { BilingualFields } from './forms/BilingualFields';
import { DateTimeField } from './forms/DateTimeField';
import { toOptionalText } from './forms/formValues';
import { RecordForm } from './forms/RecordForm';
import { useRecordEditor } from './forms/useRecordEditor';

type ClosureFields = Omit<Closure, 'id' | 'churchId' | 'version'>;
type ClosureValues = Record<keyof ClosureFields, string>;

function toClosureValues(closure: Closure | undefined): ClosureValues {
  return {
    startDate: closure?.startDate ?? '',
    endDate: closure?.endDate ?? '',
    noteEn: closure?.noteEn ?? '',
    noteAr: closure?.noteAr ?? '',
  };
}

function toClosureFields(values: ClosureValues): ClosureFields {
  return {
    ...values,
    noteEn: toOptionalText(values.noteEn),
    noteAr: toOptionalText(values.noteAr),
  };
}

function ClosureForm({
  church,
  churchLabel,
  closureId,
}: EditedChurch & { closureId?: string }): ReactNode {
  const { t } = useTranslation();
  const { api } = useServices();
  const closure = church.closures.find(({ id }) => id === closureId);
  const storedValues = toClosureValues(closure);
  const form = useForm({ defaultValues: storedValues });
  const { control } = form;
  const startDate = useWatch({ control, name: 'startDate' });

  const editor = useRecordEditor<ClosureFields, ClosureValues>(
    {
      record: closure,
      form,
      storedValues,
      linkedFields: ['startDate', 'endDate'],
    },
    {
      create: (id, fields, signal) =>
        api.POST('/closures', {
          body: { ...fields, id, churchId: church.id },
          signal,
        }),
      update: (id, version, fields, signal) =>
        api.PUT('/closures/{id}', {
          params: { path: { id } },
          body: { ...fields, version },
          signal,
        }),
      remove: (id, version, signal) =>
        api.DELETE('/closures/{id}', {
          params: { path: { id }, query: { version } },
          signal,
        }),
    },
  );

  return (
    <RecordForm
      kind="closure"
      churchLabel={churchLabel}
      form={form}
      editor={editor}
      toFields={toClosureFields}
    >
      <Stack>
        <Banner tone="accent" message={t('scheduleEditor.closure.hint')} />
        <DateTimeField
          control={control}
          name="startDate"
          mode="date"
          label={t('scheduleEditor.fields.startDate')}
          rules={{ deps: 'endDate' }}
        />
        <DateTimeField
          control={control}
          name="endDate"
          mode="date"
          label={t('scheduleEditor.fields.endDate')}
          initialValue={startDate}
          rules={{
            validate: (endDate, values) =>
              endDate >= values.startDate ||
              t('errors.fields.end_before_start'),
          }}
        />
        <BilingualFields name="note" labelKey="reason" />
      </Stack>
    </RecordForm>
  );
}

export function ClosureFormScreen({
  route: { params },
}: RootScreenProps<'ClosureForm'>): ReactNode {
  return (
    <ChurchGate churchId={params.churchId}>
      {edited => <ClosureForm {...edited} closureId={params.closureId} />}
    </ChurchGate>
  );
}
