import type { ChangeEntry } from '../database/write-transaction.js';

export function describeStaffChange(
  { id, email }: { id: string; email: string },
  action: ChangeEntry['action'],
): ChangeEntry {
  return { action, recordType: 'staff', recordId: id, nameEn: email };
}
