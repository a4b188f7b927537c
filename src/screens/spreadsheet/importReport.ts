import type { Schemas } from '../../api/types';

export type ImportReport = Schemas['ImportReport'];

/** A large file takes longer to send and check than an ordinary request may. */
export const FILE_TIMEOUT_MS = 120_000;

export function isImportable(report: ImportReport): boolean {
  return report.errorCount === 0 && report.churches.length > 0;
}
