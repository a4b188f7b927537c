import type { Schemas, StaffChurchSummary } from '../../api/types';

/** A large selection takes longer to write than an ordinary request may. */
export const BULK_TIMEOUT_MS = 60_000;

export type BulkAction = 'assign' | 'publish' | 'unpublish' | 'copy';

export interface ActionProps {
  churchIds: string[];
  allChurches: StaffChurchSummary[];
  onDone(result: Schemas['BulkResult']): void;
}
