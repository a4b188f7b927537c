import type { UseMutationResult } from '@tanstack/react-query';
import { useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { hasErrorCode, type ApiError } from '../../api/ApiError';
import { createUuid } from '../../api/createUuid';
import type { StaffChurch } from '../../api/types';
import { useServices } from '../../platform/services';
import { useChurchWrite } from '../../staff/useChurchWrite';
import { useConflictResolution } from '../../staff/useConflictResolution';
import { useStaffChurch } from '../../staff/useStaffChurch';
import {
  POSITION_FIELDS,
  toChurchFields,
  toChurchValues,
  type ChurchValues,
} from './churchValues';

interface ChurchSave {
  /** The same for all attempts, so that a retry after a timeout creates no duplicate. */
  id: string;
  write: UseMutationResult<StaffChurch, ApiError, ChurchValues>;
  loadLatest(): void;
}

/** Creates a church if `church` is undefined, and otherwise updates it. */
export function useChurchSave(
  form: UseFormReturn<ChurchValues>,
  church: StaffChurch | undefined,
): ChurchSave {
  const { api } = useServices();
  const [id] = useState(() => church?.id ?? createUuid());
  const write: ChurchSave['write'] = useChurchWrite<ChurchValues>(
    (values, signal) =>
      version === undefined
        ? api.POST('/churches', {
            body: { ...toChurchFields(values), id },
            signal,
          })
        : api.PUT('/churches/{id}', {
            params: { path: { id } },
            body: { ...toChurchFields(values), version },
            signal,
          }),
  );
  // Attempts whose replies were lost may have stored the church, and a create then conflicts.
  const [hasLostReply, setHasLostReply] = useState(false);
  if (!hasLostReply && hasErrorCode(write.error, 'unreachable')) {
    setHasLostReply(true);
  }
  const { data: createdChurch } = useStaffChurch(id, {
    enabled: !church && hasLostReply,
  });
  const latestChurch = church ?? createdChurch;
  const { version, loadLatest } = useConflictResolution({
    form,
    write,
    latestVersion: latestChurch?.version,
    latestValues: toChurchValues(latestChurch ?? {}),
    linkedFields: POSITION_FIELDS,
  });
  return { id, write, loadLatest };
}
