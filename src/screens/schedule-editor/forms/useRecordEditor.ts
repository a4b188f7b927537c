import type { UseMutationResult } from '@tanstack/react-query';
import { useState } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { ApiError } from '../../../api/ApiError';
import { createUuid } from '../../../api/createUuid';
import type { StaffChurch } from '../../../api/types';
import { showToast } from '../../../components/ui';
import { useChurchWrite } from '../../../staff/useChurchWrite';
import { useConflictResolution } from '../../../staff/useConflictResolution';

type Reply = Promise<{
  data?: StaffChurch;
  error?: unknown;
  response: Response;
}>;

interface RecordRequests<Fields> {
  create(id: string, fields: Fields, signal: AbortSignal): Reply;
  update(
    id: string,
    version: number,
    fields: Fields,
    signal: AbortSignal,
  ): Reply;
  remove(id: string, version: number, signal: AbortSignal): Reply;
}

interface EditedRecord<Values extends FieldValues> {
  /** Undefined for a new record. */
  record: { id: string; version: number } | undefined;
  form: UseFormReturn<Values>;
  storedValues: Values;
  /** Fields that form one value, and are kept or replaced together after a conflict. */
  linkedFields?: readonly (keyof Values)[];
}

export interface RecordEditor<Fields> {
  isNew: boolean;
  /** The record has been saved or deleted. */
  isFinished: boolean;
  saveWrite: UseMutationResult<StaffChurch, ApiError, Fields>;
  deleteWrite: UseMutationResult<StaffChurch, ApiError, void>;
  save(fields: Fields): void;
  remove(): void;
  /** Replaces the input with the stored record, after a conflict. */
  loadLatest(): void;
}

/**
 * The writes of one rule, event or closure. A new record keeps its id across
 * retries, so it is created once.
 */
export function useRecordEditor<Fields, Values extends FieldValues>(
  { record, form, storedValues, linkedFields }: EditedRecord<Values>,
  requests: RecordRequests<Fields>,
): RecordEditor<Fields> {
  const { t } = useTranslation();
  const [opened] = useState(record);
  const [id] = useState(() => record?.id ?? createUuid());
  const [isFinished, setIsFinished] = useState(false);

  const saveWrite: RecordEditor<Fields>['saveWrite'] = useChurchWrite<Fields>(
    (fields, signal) =>
      opened
        ? requests.update(id, version ?? opened.version, fields, signal)
        : requests.create(id, fields, signal),
  );
  const { version, loadLatest } = useConflictResolution({
    form,
    write: saveWrite,
    latestVersion: record?.version,
    latestValues: storedValues,
    linkedFields,
  });
  const deleteWrite = useChurchWrite<void>((_variables, signal) =>
    requests.remove(id, (record ?? opened)?.version ?? 0, signal),
  );

  function finish(message: string): void {
    showToast(message);
    setIsFinished(true);
  }

  return {
    isNew: opened === undefined,
    isFinished,
    saveWrite,
    deleteWrite,
    loadLatest,
    save: fields =>
      saveWrite.mutate(fields, {
        onSuccess: () => finish(t('scheduleEditor.saved')),
      }),
    remove: () =>
      deleteWrite.mutate(undefined, {
        onSuccess: () => finish(t('scheduleEditor.deleted')),
      }),
  };
}
