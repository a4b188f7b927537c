import { useState } from 'react';
import {
  useForm,
  type DefaultValues,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { ApiReply } from '../../api/callApi';
import { createUuid } from '../../api/createUuid';
import { showToast } from '../../components/ui';
import { showFieldErrors } from '../../staff/showFieldErrors';
import { useConflictResolution } from '../../staff/useConflictResolution';
import { useStaffWrite, type WriteState } from '../../staff/useStaffWrite';

interface ReferenceFormOptions<Values> {
  /** Absent when the form creates a record. */
  record: { id: string; version: number } | undefined;
  /** The latest stored values, or those of a new record. */
  values: Values & DefaultValues<Values>;
  createRecord(
    body: Values & { id: string },
    signal: AbortSignal,
  ): Promise<ApiReply<unknown>>;
  updateRecord(
    id: string,
    body: Values & { version: number },
    signal: AbortSignal,
  ): Promise<ApiReply<unknown>>;
  onSaved(): void;
}

interface ReferenceForm<Values extends FieldValues> {
  form: UseFormReturn<Values>;
  saveBarProps: { write: WriteState; onSave(): void; onLoadLatest(): void };
}

/** The state and the save of a grouping's or denomination's form. */
export function useReferenceForm<Values extends FieldValues>({
  record,
  values,
  createRecord,
  updateRecord,
  onSaved,
}: ReferenceFormOptions<Values>): ReferenceForm<Values> {
  const { t } = useTranslation();
  const [id] = useState(() => record?.id ?? createUuid());
  const form = useForm<Values>({ defaultValues: values });
  const write = useStaffWrite(
    ({ fields, version }: { fields: Values; version?: number }, signal) =>
      version === undefined
        ? createRecord({ ...fields, id }, signal)
        : updateRecord(id, { ...fields, version }, signal),
    {
      onSuccess() {
        showToast(t('staff.saved'));
        onSaved();
      },
    },
  );
  const { version, loadLatest } = useConflictResolution({
    form,
    write,
    latestVersion: record?.version,
    latestValues: values,
  });

  return {
    form,
    saveBarProps: {
      write,
      onSave: form.handleSubmit(fields =>
        write.mutate(
          { fields, version },
          { onError: error => showFieldErrors(form, error, t) },
        ),
      ),
      onLoadLatest: loadLatest,
    },
  };
}
