import type { UseMutationResult } from '@tanstack/react-query';
import { useState } from 'react';
import type { ApiError } from '../../../api/ApiError';
import { createUuid } from '../../../api/createUuid';
import type { Exception, StaffChurch } from '../../../api/types';
import { useServices } from '../../../platform/services';
import { useChurchWrite } from '../../../staff/useChurchWrite';
import type { RuleDate } from '../editedChurch';

export type ExceptionChange =
  | Pick<Exception, 'action' | 'newStartTime' | 'note'>
  | { action: 'restore'; exception: Exception };

/** Creates, replaces or deletes the exception on `target`, of which `stored` is the current one. */
export function useExceptionWrite(
  target: RuleDate,
  stored: Exception | undefined,
): UseMutationResult<StaffChurch, ApiError, ExceptionChange> {
  const { api } = useServices();
  const [newId] = useState(createUuid);
  return useChurchWrite<ExceptionChange>((change, signal) => {
    if (change.action === 'restore') {
      const { id, version } = change.exception;
      return api.DELETE('/exceptions/{id}', {
        params: { path: { id }, query: { version } },
        signal,
      });
    }
    return stored
      ? api.PUT('/exceptions/{id}', {
          params: { path: { id: stored.id } },
          body: { ...change, date: target.date, version: stored.version },
          signal,
        })
      : api.POST('/exceptions', {
          body: { ...change, ...target, id: newId },
          signal,
        });
  });
}
