import type {
  ChangeEntry,
  WriteTransaction,
} from '../database/write-transaction.js';

export function recordReferenceChange(
  transaction: WriteTransaction,
  action: ChangeEntry['action'],
  recordType: 'denomination' | 'grouping',
  { id, nameEn, nameAr }: { id: string; nameEn: string; nameAr: string },
): void {
  transaction.markReferenceDataChanged();
  transaction.logChange({ action, recordType, recordId: id, nameEn, nameAr });
}
